import { useNavigation, useRoute } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import { createThemedStyles, SPACING } from '../../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Column, Row } from './Stack';
import { IsSecondaryPaneContext } from './TwoPaneLayout';

/** In a lower window, the bar, a footer and the keyboard leave no room for the focused input. */
const MIN_TYPING_WINDOW_HEIGHT = 500;

export interface TitleBarProps {
  title: string;
  subtitle?: string;
  right?: ReactNode;
  /** By default a pushed screen gets a back button that pops it; a tab or a secondary pane gets none. */
  onBack?(): void;
}

function useDefaultBackHandler(): (() => void) | undefined {
  const navigation = useNavigation();
  const route = useRoute();
  const isSecondaryPane = use(IsSecondaryPaneContext);
  const state = navigation.getState();
  const isPushed =
    state?.type === 'stack' && state.routes[0]?.key !== route.key;
  return isPushed && !isSecondaryPane ? navigation.goBack : undefined;
}

export function TitleBar({ title, subtitle, right, onBack }: TitleBarProps) {
  const styles = useStyles();
  const defaultBackHandler = useDefaultBackHandler();
  const backHandler = onBack ?? defaultBackHandler;
  const isWindowLow = useWindowDimensions().height < MIN_TYPING_WINDOW_HEIGHT;
  if (useIsKeyboardVisible() && isWindowLow) {
    return null;
  }
  return (
    <View style={[styles.bar, backHandler && styles.barWithBackButton]}>
      {backHandler && (
        <IconButton icon="arrow-left" label="Back" onPress={backHandler} />
      )}
      <Column isFlexible gap="none">
        <AppText
          role="heading"
          variant={backHandler ? 'heading' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            color="muted"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {right ? (
        <Row gap="xs" justify="flex-end" style={styles.right}>
          {right}
        </Row>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 68,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  barWithBackButton: { paddingLeft: SPACING.xs },
  right: { maxWidth: '60%', marginLeft: SPACING.xs },
}));
