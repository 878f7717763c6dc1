import { LIMITS } from '@swathline/domain';
import { useWatch } from 'react-hook-form';
import { useRows } from '../../hooks/useRow';
import { useUseCase } from '../../hooks/useUseCase';
import { useToast } from '../ui';
import type { JobForm } from './jobFormSchema';
import { fillKnownValues, replaceKnownValues } from './knownValues';

export function useJobFields(form: JobForm) {
  const { control, getValues, setValue } = form;
  const showToast = useToast();
  const fieldIds = useWatch({ control, name: 'fieldIds' });
  const fields = useRows('field', fieldIds);

  const fillInputs = useUseCase(({ database }, fieldId: string) =>
    fillKnownValues(database, form, fieldId),
  );
  const replaceInputs = useUseCase(({ database }, fieldId: string) =>
    replaceKnownValues(database, form, fieldId),
  );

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
      void fillInputs.run(fieldId);
    }
  }

  function toggleField(fieldId: string) {
    const ids = getValues('fieldIds');
    if (ids.includes(fieldId)) {
      setFieldIds(ids.filter(id => id !== fieldId));
      void replaceInputs.run(fieldId);
    } else {
      addField(fieldId);
    }
  }

  return { fieldIds, fields, setFieldIds, addField, toggleField };
}

export type JobFields = ReturnType<typeof useJobFields>;
