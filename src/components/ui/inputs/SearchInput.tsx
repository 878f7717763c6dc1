import { useState } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import {
  createThemedStyles,
  SIZES,
  SPACING,
  TYPOGRAPHY,
  useTheme,
} from '../../../theme';
import { MAX_FONT_SCALE } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { InputFrame } from './InputFrame';

interface SearchInputProps extends Pick<
  TextInputProps,
  'autoFocus' | 'onSubmitEditing'
> {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchInput({ label, ...inputProps }: SearchInputProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame isFocused={isFocused}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        disableFullscreenUI
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="magnify" size={22} color="muted" />
      </View>
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          tone="neutral"
          label="Clear"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </InputFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget + 2,
    paddingLeft: SIZES.touchTarget - 2,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  icon: { position: 'absolute', left: SPACING.gap, pointerEvents: 'none' },
}));
