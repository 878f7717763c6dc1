import { LIMITS } from '@swathline/domain';
import { useWatch } from 'react-hook-form';
import { useRows } from '../../hooks/useRow';
import { useUseCase } from '../../hooks/useUseCase';
import { findKnownFieldValues } from '../../repositories/customerRepository';
import { useToast } from '../ui';
import type { JobForm } from './jobFormSchema';

export function useJobFields({ control, getValues, setValue }: JobForm) {
  const showToast = useToast();
  const fieldIds = useWatch({ control, name: 'fieldIds' });
  const fields = useRows('field', fieldIds);

  const fillEmptyInputs = useUseCase(async ({ database }, fieldId: string) => {
    const known = await findKnownFieldValues(
      database,
      fieldId,
      getValues('date'),
    );
    if (!getValues('customer')) {
      setValue('customer', known.customer);
    }
    if (
      !getValues('customerAddress') &&
      getValues('customer') === known.customer
    ) {
      setValue('customerAddress', known.customerAddress);
    }
    if (!getValues('crop')) {
      setValue('crop', known.crop);
    }
  });

  function setFieldIds(ids: string[]) {
    setValue('fieldIds', ids, { shouldValidate: true });
  }

  function addField(fieldId: string) {
    const ids = getValues('fieldIds');
    if (ids.length >= LIMITS.jobFields) {
      showToast({
        tone: 'danger',
        message: `A job holds ${LIMITS.jobFields} fields. Put the rest on another job.`,
      });
    } else if (!ids.includes(fieldId)) {
      setFieldIds([...ids, fieldId]);
      void fillEmptyInputs.run(fieldId);
    }
  }

  function toggleField(fieldId: string) {
    const ids = getValues('fieldIds');
    if (ids.includes(fieldId)) {
      setFieldIds(ids.filter(id => id !== fieldId));
    } else {
      addField(fieldId);
    }
  }

  return { fieldIds, fields, setFieldIds, addField, toggleField };
}

export type JobFields = ReturnType<typeof useJobFields>;
