import { compact } from 'es-toolkit';
import { useActionSheet, type SheetAction } from '../ui';

/** Reordering without a drag. The returned function resolves the new index, or null when dismissed. */
export function useMoveMenu() {
  const showActionSheet = useActionSheet();
  return (name: string, index: number, rowCount: number) => {
    const lastIndex = rowCount - 1;
    return showActionSheet({
      title: name,
      subtitle: `Number ${index + 1} of ${rowCount}. You can also drag the handle.`,
      actions: compact<SheetAction<number> | false>([
        index > 1 && {
          value: 0,
          label: 'Move to first',
          icon: 'arrow-collapse-up',
        },
        index > 0 && { value: index - 1, label: 'Move up', icon: 'arrow-up' },
        index < lastIndex && {
          value: index + 1,
          label: 'Move down',
          icon: 'arrow-down',
        },
        index < lastIndex - 1 && {
          value: lastIndex,
          label: 'Move to last',
          icon: 'arrow-collapse-down',
        },
      ]),
    });
  };
}
