import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '../../../theme';

/** The style of a screen's scrolling content: centred at a readable width, and clear of the home bar. */
export function useContentStyle(): StyleProp<ViewStyle> {
  const { bottom } = useSafeAreaInsets();
  return [styles.content, { paddingBottom: SPACING.md + bottom }];
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.readableWidth,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.gap,
  },
});
