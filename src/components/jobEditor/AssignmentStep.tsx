import {
  formatTypedNumber,
  getRigCapacity,
  type Member,
} from '@swathline/domain';
import { useController, useWatch } from 'react-hook-form';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { listRouteStops } from '../../repositories/dispatchRepository';
import { useAssigneeMenu } from '../dispatch/useAssigneeMenu';
import {
  DateTimeInput,
  EqualColumns,
  FormStep,
  PickerInput,
  SelectInput,
} from '../ui';
import type { JobForm } from './jobFormSchema';

interface AssignmentStepProps {
  form: JobForm;
  jobId: string;
  assignee: Member | undefined;
  isSent: boolean;
}

export function AssignmentStep({
  form,
  jobId,
  assignee,
  isSent,
}: AssignmentStepProps) {
  const { control, getValues, setValue } = form;
  const locale = useLocale();
  const today = useToday();
  const askAssignee = useAssigneeMenu();
  const date = useWatch({ control, name: 'date' });
  const { field, fieldState } = useController({ control, name: 'assigneeId' });

  const formatRigCapacity = (member?: Member | null) =>
    formatTypedNumber(
      member ? getRigCapacity(member, getValues('capacityUnit')) : null,
      locale,
    );

  async function chooseAssignee() {
    const choice = await askAssignee({
      title: 'Assignee',
      currentIds: [field.value],
      canUnassign: !isSent,
    });
    if (!choice) {
      return;
    }
    field.onChange(choice.assignee?.id ?? null);
    setValue('routeIndex', null);
    // A capacity that the dispatcher typed stays; the loads step then offers the rig's.
    const isPrefilled = ['', formatRigCapacity(assignee)].includes(
      getValues('capacity'),
    );
    const capacityText = formatRigCapacity(choice.assignee);
    if (isPrefilled && capacityText) {
      setValue('capacity', capacityText, { shouldValidate: true });
    }
  }

  return (
    <FormStep number={4} title="Who and when">
      <PickerInput
        label="Assignee"
        valueText={assignee?.name}
        placeholder="Unassigned"
        error={
          assignee?.isRemoved
            ? 'No longer a member. Choose someone else.'
            : fieldState.error?.message
        }
        onPress={chooseAssignee}
      />
      <EqualColumns minColumnWidth={130}>
        <DateTimeInput
          label="Date"
          mode="date"
          value={date}
          hint={date < today ? 'This day has passed.' : undefined}
          onChange={newDate => {
            setValue('date', newDate);
            setValue('routeIndex', null);
          }}
        />
        <RouteIndexInput form={form} jobId={jobId} />
      </EqualColumns>
    </FormStep>
  );
}

function RouteIndexInput({
  form: { control, setValue },
  jobId,
}: Pick<AssignmentStepProps, 'form' | 'jobId'>) {
  const [date, assigneeId, routeIndex] = useWatch({
    control,
    name: ['date', 'assigneeId', 'routeIndex'],
  });
  const { data: stops = [] } = useLocalQuery({
    queryKey: ['routeStops', date, assigneeId],
    topics: ['job', 'field'],
    read: ({ database }) => listRouteStops(database, { date, assigneeId }),
  });
  const storedIndex = stops.findIndex(stop => stop.jobId === jobId);
  const labels = [
    'First',
    ...stops
      .filter(stop => stop.jobId !== jobId)
      .map(stop => `After ${stop.fieldName ?? 'a job without fields'}`),
  ];
  const lastIndex = labels.length - 1;
  const index = routeIndex ?? (storedIndex < 0 ? lastIndex : storedIndex);
  return (
    <SelectInput
      label="Order"
      options={labels.map((label, value) => ({ label, value: String(value) }))}
      value={String(Math.min(index, lastIndex))}
      onChange={value => setValue('routeIndex', Number(value))}
    />
  );
}
