import {
  NavigationContainer,
  useNavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, DialogProvider, SafeAreaOverride } from '../components/ui';
import { createNavigationTheme, useTheme, type ColorName } from '../theme';
import { isAlwaysDarkRoute, RouteThemeProvider } from './RouteThemeProvider';
import { CurrentRouteNameContext } from './useCurrentRouteName';

interface NavigationFrameProps {
  /** Fills the status bar and the sides of a rotated screen. */
  edgeColor: ColorName;
  /** Mounted above the screens once the navigator accepts actions. */
  overlay: ReactNode;
  children: ReactNode;
}

/** Applies the top and side insets once, so screens handle only the bottom one. */
function InsetFrame({
  edgeColor,
  children,
}: Omit<NavigationFrameProps, 'overlay'>) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Column
      isFlexible
      gap="none"
      style={{
        backgroundColor: colors[edgeColor],
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <SafeAreaOverride top={0} left={0} right={0}>
        {children}
      </SafeAreaOverride>
    </Column>
  );
}

/** The status bar, app bars and dialogs take the theme of the focused screen. */
export function NavigationFrame({
  overlay,
  ...frameProps
}: NavigationFrameProps) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const containerRef = useNavigationContainerRef<ParamListBase>();
  const [routeName, setRouteName] = useState<string>();
  const updateRouteName = () =>
    setRouteName(containerRef.getCurrentRoute()?.name);
  return (
    <NavigationContainer
      ref={containerRef}
      theme={navigationTheme}
      onReady={updateRouteName}
      onStateChange={updateRouteName}
    >
      <CurrentRouteNameContext value={routeName}>
        <RouteThemeProvider routeName={routeName}>
          {isAlwaysDarkRoute(routeName) && (
            <StatusBar barStyle="light-content" />
          )}
          <DialogProvider>
            <InsetFrame {...frameProps} />
            {routeName === undefined ? null : overlay}
          </DialogProvider>
        </RouteThemeProvider>
      </CurrentRouteNameContext>
    </NavigationContainer>
  );
}
