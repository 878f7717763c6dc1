import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useRow } from '../../hooks/useRow';
import type { MemberScreenProps } from '../../navigation/useAppNavigation';
import type { JobFields } from './useJobFields';
import type { JobMix } from './useJobMix';

/** Adds the field or product that an editor opened with `returnTo` has created. */
export function useEditorResults(jobFields: JobFields, jobMix: JobMix): void {
  const { createdFieldId, createdProductId } =
    useRoute<MemberScreenProps<'JobEditor'>['route']>().params ?? {};
  const product = useRow('product', createdProductId).data;
  const addField = useEffectEvent(jobFields.addField);
  const addProduct = useEffectEvent(
    () => product && jobMix.addProduct(product),
  );

  useEffect(() => {
    if (createdFieldId) {
      addField(createdFieldId);
    }
  }, [createdFieldId]);

  useEffect(() => {
    addProduct();
  }, [product?.id]);
}
