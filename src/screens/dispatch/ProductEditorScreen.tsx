import { ProductEditorForm } from '../../components/products/ProductEditorForm';
import { QueryView } from '../../components/ui';
import { useRow } from '../../hooks/useRow';
import type { MemberScreenProps } from '../../navigation/useAppNavigation';

export function ProductEditorScreen({
  route,
}: MemberScreenProps<'ProductEditor'>) {
  const { productId, ...options } = route.params ?? {};
  const query = useRow('product', productId);
  return productId ? (
    <QueryView query={query} screenTitle="Edit product">
      {product => <ProductEditorForm product={product} />}
    </QueryView>
  ) : (
    <ProductEditorForm {...options} />
  );
}
