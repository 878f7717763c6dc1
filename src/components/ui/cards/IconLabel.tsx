import { StyleSheet } from 'react-native';
import { TYPOGRAPHY, type ColorName, type TextVariant } from '../../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Row } from '../layout/Stack';

interface IconLabelProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  variant?: TextVariant;
  /** Needed when `label` means nothing without the icon: "3 hazards" for "3". */
  accessibilityLabel?: string;
}

export function IconLabel({
  icon,
  label,
  color = 'muted',
  variant = 'caption',
  accessibilityLabel,
}: IconLabelProps) {
  return (
    <Row
      gap="xs"
      accessible={accessibilityLabel !== undefined}
      role={accessibilityLabel ? 'img' : undefined}
      aria-label={accessibilityLabel}
      style={styles.shrinkable}
    >
      <Icon name={icon} size={TYPOGRAPHY[variant].fontSize + 3} color={color} />
      <AppText variant={variant} color={color} style={styles.shrinkable}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ shrinkable: { flexShrink: 1 } });
