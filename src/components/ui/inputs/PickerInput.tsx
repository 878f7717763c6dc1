import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Column, Row } from '../layout/Stack';
import { PressableSurface } from '../PressableSurface';
import { InputFrame, type InputMessageProps } from './InputFrame';
import { INPUT_PADDING } from './LabeledTextInput';

interface PickedValueProps {
  label: string;
  /** The chosen value as text; `placeholder` shows while it is empty. */
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName | null;
}

interface PickerInputProps extends PickedValueProps, InputMessageProps {
  disabled?: boolean;
  onPress(): void;
}

const DEFAULT_PLACEHOLDER = 'Choose';

/** Looks like an input, and opens a sheet or a picker. */
export function PickerInput({
  error,
  hint,
  disabled,
  onPress,
  ...valueProps
}: PickerInputProps) {
  const { label, valueText, placeholder = DEFAULT_PLACEHOLDER } = valueProps;
  return (
    <InputFrame error={error} hint={hint} disabled={disabled}>
      <PressableSurface
        aria-label={`${label}: ${valueText || placeholder}`}
        disabled={disabled}
        onPress={onPress}
        style={styles.surface}
      >
        <PickedValue {...valueProps} />
      </PressableSurface>
    </InputFrame>
  );
}

export function PickedValue({
  label,
  valueText,
  placeholder = DEFAULT_PLACEHOLDER,
  icon = 'chevron-down',
}: PickedValueProps) {
  return (
    <Row gap="none" style={styles.value}>
      <Column isFlexible gap="none">
        <AppText variant="caption" color="muted" numberOfLines={1}>
          {label}
        </AppText>
        <AppText color={valueText ? 'text' : 'muted'} numberOfLines={2}>
          {valueText || placeholder}
        </AppText>
      </Column>
      {icon && <Icon name={icon} color="muted" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, borderRadius: RADIUS.input - 1 },
  value: {
    paddingLeft: INPUT_PADDING.horizontal,
    paddingRight: SPACING.sm,
    paddingVertical: INPUT_PADDING.vertical,
  },
});
