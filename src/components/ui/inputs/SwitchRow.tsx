import { Pressable, StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { useDeviceAdapters } from '../../../context/DeviceAdaptersContext';
import { SIZES, SPACING, useTheme } from '../../../theme';
import { SectionRowContent } from '../cards/SectionRow';
import type { IconName } from '../Icon';
import { Row } from '../layout/Stack';

export interface SwitchRowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function SwitchRow({
  value,
  onChange,
  disabled,
  ...contentProps
}: SwitchRowProps) {
  const { haptics } = useDeviceAdapters();
  const { colors } = useTheme();

  function toggleValue() {
    haptics.playFeedback('toggle');
    onChange(!value);
  }

  return (
    <Row gap="gap">
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={toggleValue}
        style={styles.label}
      >
        <SectionRowContent {...contentProps} />
      </Pressable>
      <Switch
        aria-label={contentProps.label}
        value={value}
        disabled={disabled}
        onValueChange={toggleValue}
        trackColor={{ true: colors.switchTrack, false: colors.inputBorder }}
        hitSlop={SPACING.gap}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    minHeight: SIZES.largeTouchTarget,
    paddingVertical: SPACING.sm,
  },
});
