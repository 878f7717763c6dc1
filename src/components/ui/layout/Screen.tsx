import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../../theme';
import { SafeAreaOverride } from './SafeAreaOverride';
import { ScreenFooter } from './ScreenFooter';
import { ScreenScrollView } from './ScreenScrollView';
import { TitleBar, type TitleBarProps } from './TitleBar';

export interface ScreenProps extends Partial<TitleBarProps> {
  /** Stays above the home bar and the keyboard. Holds FooterButtons. */
  footer?: ReactNode;
  /** Set to false for a list or a map, which then fills the screen without padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  footer,
  isScrollable = true,
  children,
  ...titleBarProps
}: ScreenProps) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      {title !== undefined && <TitleBar title={title} {...titleBarProps} />}
      <SafeAreaOverride bottom={footer ? 0 : undefined}>
        {isScrollable ? (
          <ScreenScrollView>{children}</ScreenScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
      </SafeAreaOverride>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
}));
