import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  TYPOGRAPHY,
  useTheme,
  type ColorName,
  type TextVariant,
} from '../../theme';

export const MAX_FONT_SCALE = 2;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.base,
        styles[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { fontVariant: ['tabular-nums'] },
  ...TYPOGRAPHY,
});
