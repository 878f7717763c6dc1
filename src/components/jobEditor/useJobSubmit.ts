import {
  createMixRecipe,
  findExcessiveRates,
  getMixKey,
  type Job,
  type LoadPlan,
  type Product,
} from '@swathline/domain';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useMemberServices } from '../../context/SessionContext';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { saveJob } from '../../usecases/saveJob';
import { useSentToast } from '../dispatch/useSentToast';
import { useLostEditsSheet } from '../sync/LostEditsSheet';
import { useConfirm, useToast } from '../ui';
import { findPlanErrors } from './findPlanErrors';
import type { JobForm, JobFormOutput } from './jobFormSchema';

interface JobSubmitOptions {
  jobId: string;
  openedJob: Job | undefined;
  products: readonly Product[];
  loadPlan: LoadPlan | null;
  closeDraft(): Promise<unknown>;
}

export function useJobSubmit(
  form: JobForm,
  { jobId, openedJob, products, loadPlan, closeDraft }: JobSubmitOptions,
) {
  const services = useMemberServices();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const showSentToast = useSentToast();
  const showLostEdits = useLostEditsSheet();

  function validatePlan(values: JobFormOutput, shouldSend: boolean): boolean {
    const errors = findPlanErrors(
      values,
      loadPlan?.problem ?? null,
      shouldSend,
    );
    errors.forEach(({ name, message }) => form.setError(name, { message }));
    if (errors.length > 0) {
      showToast({
        tone: 'danger',
        message: errors.map(error => error.message).join(' '),
      });
    }
    return errors.length === 0;
  }

  async function confirmRates(values: JobFormOutput): Promise<boolean> {
    const rates = findExcessiveRates(
      createMixRecipe(values, products),
      products,
    );
    const isConfirmedMix =
      openedJob && getMixKey(openedJob) === getMixKey(values);
    return (
      rates.length === 0 ||
      isConfirmedMix ||
      confirm({
        icon: 'alert',
        title:
          rates.length === 1 ? 'Is this rate right?' : 'Are these rates right?',
        message: rates.map(rate => rate.message).join('\n'),
        confirmLabel: 'Yes, use it',
        cancelLabel: 'Go back',
        isDestructive: true,
      })
    );
  }

  const save = useAsyncAction(
    async (values: JobFormOutput, shouldSend: boolean) => {
      if (!validatePlan(values, shouldSend) || !(await confirmRates(values))) {
        return;
      }
      const { routeIndex, ...plan } = values;
      const { conflictIds } = await saveJob(services, {
        jobId,
        openedJob,
        plan,
        routeIndex: routeIndex ?? undefined,
        shouldSend,
      });
      await closeDraft();
      navigation.goBack();
      if (conflictIds.length > 0) {
        showLostEdits(conflictIds);
      } else if (shouldSend) {
        showSentToast(openedJob?.sentAt ? 'the changes' : 'the job');
      } else {
        showToast({ message: 'Saved as a draft. The crew cannot see it yet.' });
      }
    },
  );

  return {
    isSaving: save.isPending,
    submitJob: (shouldSend: boolean) =>
      form.handleSubmit(values => save.run(values, shouldSend))(),
  };
}
