import type { ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useDeviceAdapters } from '../../context/DeviceAdaptersContext';
import { useTheme } from '../../theme';

export interface PressableSurfaceProps extends AccessibilityProps {
  onPress(): void;
  onLongPress?(): void;
  disabled?: boolean;
  feedback?: 'tap' | 'toggle';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a ripple or highlight, a haptic tap, and the button role by default. */
export function PressableSurface({
  onPress,
  feedback = 'tap',
  children,
  ...surfaceProps
}: PressableSurfaceProps) {
  const { haptics } = useDeviceAdapters();
  const { colors } = useTheme();
  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      {...surfaceProps}
      onPress={() => {
        haptics.playFeedback(feedback);
        onPress();
      }}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
