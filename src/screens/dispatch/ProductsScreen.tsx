import { useState } from 'react';
import {
  describeProduct,
  describeProductLabel,
  filterProducts,
} from '../../components/products/productTexts';
import {
  CardList,
  EmptyState,
  FooterButton,
  IconDisc,
  ListCard,
  QueryView,
  Screen,
  SearchInput,
  StatusPill,
} from '../../components/ui';
import { useOperation } from '../../context/SessionContext';
import { useAllRows } from '../../hooks/useRow';
import type { MemberScreenProps } from '../../navigation/useAppNavigation';

export function ProductsScreen({ navigation }: MemberScreenProps<'Products'>) {
  const [searchText, setSearchText] = useState('');
  return (
    <Screen
      title="Products"
      subtitle={useOperation().name}
      isScrollable={false}
      footer={
        <FooterButton
          icon="plus"
          label="New product"
          onPress={() => navigation.navigate('ProductEditor')}
        />
      }
    >
      <QueryView query={useAllRows('product')}>
        {products => (
          <CardList
            items={filterProducts(products, searchText)}
            getKey={product => product.id}
            header={
              <SearchInput
                label="Search products"
                value={searchText}
                onChangeText={setSearchText}
              />
            }
            renderItem={product => (
              <ListCard
                leading={
                  <IconDisc
                    icon={product.form === 'dry' ? 'sack' : 'flask-outline'}
                  />
                }
                title={product.name}
                subtitle={describeProduct(product)}
                caption={describeProductLabel(product)}
                meta={
                  product.isRestrictedUse && (
                    <StatusPill label="Restricted" tone="danger" />
                  )
                }
                onPress={() =>
                  navigation.navigate('ProductEditor', {
                    productId: product.id,
                  })
                }
              />
            )}
            emptyState={
              products.length > 0 ? (
                <EmptyState
                  icon="magnify"
                  title="No matches"
                  message="Check the spelling, or type less."
                />
              ) : (
                <EmptyState
                  icon="flask-outline"
                  title="No products yet"
                  message="Add each product once, with its usual rate, and pick it on any job."
                />
              )
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
