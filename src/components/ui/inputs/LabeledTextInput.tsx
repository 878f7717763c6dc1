import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import {
  TextInput,
  useWindowDimensions,
  View,
  type TextInputProps,
} from 'react-native';
import {
  createThemedStyles,
  SPACING,
  TYPOGRAPHY,
  useTheme,
} from '../../../theme';
import { AppText, MAX_FONT_SCALE } from '../AppText';
import { InputFrame, type InputMessageProps } from './InputFrame';

export interface LabeledTextInputProps
  extends InputMessageProps, Omit<TextInputProps, 'style'> {
  label: string;
  /** Shown after the value: "gal". */
  unit?: string;
  /** Inside the outline, at the right: an IconButton. */
  right?: ReactNode;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export const INPUT_PADDING = { horizontal: SPACING.gap, vertical: 7 };

/** The native input fills the outline and the label floats over its top, so a tap anywhere focuses it. */
export function LabeledTextInput({
  label,
  unit,
  right,
  error,
  hint,
  onFocus,
  onBlur,
  ...inputProps
}: LabeledTextInputProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const labelHeight =
    INPUT_PADDING.vertical + TYPOGRAPHY.caption.lineHeight * fontScale;
  const lineHeight = TYPOGRAPHY.body.lineHeight * fontScale;
  // Multiline text scrolls through padding, so it needs a margin to stay clear of the label.
  const inputSize = inputProps.multiline
    ? { marginTop: labelHeight, minHeight: 3.5 * lineHeight }
    : {
        paddingTop: labelHeight,
        minHeight: labelHeight + lineHeight + INPUT_PADDING.vertical,
      };

  return (
    <InputFrame
      isFocused={isFocused}
      disabled={inputProps.readOnly}
      error={error}
      hint={hint}
    >
      <TextInput
        aria-label={unit ? `${label}, ${unit}` : label}
        placeholderTextColor={colors.muted}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        disableFullscreenUI
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          (unit !== undefined || right !== undefined) && styles.beforeSuffix,
          inputSize,
        ]}
      />
      <View aria-hidden style={styles.label}>
        <AppText
          variant="caption"
          color={isFocused && !error ? 'primary' : 'muted'}
          numberOfLines={1}
        >
          {label}
        </AppText>
      </View>
      {unit ? (
        <AppText aria-hidden variant="detail" color="muted" style={styles.unit}>
          {unit}
        </AppText>
      ) : null}
      {right}
    </InputFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    paddingLeft: INPUT_PADDING.horizontal,
    paddingRight: INPUT_PADDING.horizontal,
    paddingBottom: INPUT_PADDING.vertical,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { maxHeight: 160, paddingTop: 2, textAlignVertical: 'top' },
  beforeSuffix: { paddingRight: SPACING.xs },
  label: {
    position: 'absolute',
    top: INPUT_PADDING.vertical,
    left: INPUT_PADDING.horizontal,
    right: SPACING.xs,
    pointerEvents: 'none',
  },
  unit: {
    alignSelf: 'flex-end',
    paddingRight: INPUT_PADDING.horizontal,
    paddingBottom: INPUT_PADDING.vertical,
  },
}));
