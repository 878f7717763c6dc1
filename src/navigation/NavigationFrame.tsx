import { NavigationContainer } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, DialogProvider, SafeAreaOverride } from '../components/ui';
import { createNavigationTheme, useTheme, type ColorName } from '../theme';

interface NavigationFrameProps {
  /** Fills the status bar and the sides of a rotated screen. */
  edgeColor: ColorName;
  /** Mounted above the screens once the navigator accepts actions. */
  overlay: ReactNode;
  children: ReactNode;
}

/** Applies the top and side insets once, so screens handle only the bottom one. */
export function NavigationFrame({
  edgeColor,
  overlay,
  children,
}: NavigationFrameProps) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const insets = useSafeAreaInsets();
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
    >
      <DialogProvider>
        <Column
          isFlexible
          gap="none"
          style={{
            backgroundColor: theme.colors[edgeColor],
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          }}
        >
          <SafeAreaOverride top={0} left={0} right={0}>
            {children}
          </SafeAreaOverride>
        </Column>
        {isReady ? overlay : null}
      </DialogProvider>
    </NavigationContainer>
  );
}
