import { View } from 'react-native';
import { SectionRow } from '../cards/SectionRow';
import { Icon, type IconName } from '../Icon';
import { Sheet } from './Sheet';

export interface SheetAction<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Marks the current choice with a check. */
  isSelected?: boolean;
}

export interface ActionSheetOptions<Value> {
  title: string;
  subtitle?: string;
  actions: readonly SheetAction<Value>[];
}

export function ActionSheet<Value>({
  actions,
  onClose,
  ...sheetProps
}: ActionSheetOptions<Value> & { onClose(value: Value | null): void }) {
  return (
    <Sheet {...sheetProps} onDismiss={() => onClose(null)}>
      <View>
        {actions.map(({ value, isDestructive, isSelected, ...row }, index) => (
          <SectionRow
            key={index}
            {...row}
            labelColor={isDestructive ? 'danger' : undefined}
            iconColor={isDestructive ? 'danger' : 'primary'}
            badge={isSelected && <Icon name="check" color="primary" />}
            hasChevron={false}
            onPress={() => onClose(value)}
          />
        ))}
      </View>
    </Sheet>
  );
}
