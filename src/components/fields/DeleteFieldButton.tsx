import { formatCount, type Field } from '@swathline/domain';
import { useUseCase } from '../../hooks/useUseCase';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { findOpenJobsOfField } from '../../repositories/fieldRepository';
import { deleteField } from '../../usecases/deleteField';
import { restoreRows } from '../../usecases/restoreRows';
import { Button, useConfirm, useToast } from '../ui';

export function DeleteFieldButton({ field }: { field: Field }) {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const restoration = useUseCase(restoreRows);
  const deletion = useUseCase(async services => {
    const openJobs = await findOpenJobsOfField(services.database, field.id);
    if (openJobs.length > 0) {
      await confirm({
        title: 'This field cannot be deleted yet',
        message: `It is on ${formatCount(openJobs.length, 'open job')}. Finish or cancel the work, or take the field off it first.`,
        confirmLabel: 'OK',
        cancelLabel: null,
      });
      return;
    }
    await deleteField(services, field.id);
    navigation.goBack();
    showToast({
      message: `${field.name} was deleted. Its hazards and records stay.`,
      actionLabel: 'Undo',
      onAction: () => void restoration.run('field', [field.id]),
    });
  });
  return (
    <Button
      label="Delete field"
      icon="trash-can-outline"
      variant="text"
      tone="danger"
      onPress={() => void deletion.run()}
    />
  );
}
