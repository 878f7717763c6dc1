import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { isDispatcher } from '@swathline/domain';
import type { ComponentType } from 'react';
import { NotificationOffer } from '../components/permissions/NotificationOffer';
import { SafeAreaOverride } from '../components/ui';
import { useCurrentMember } from '../context/SessionContext';
import { useIsTablet } from '../hooks/useIsTablet';
import {
  renderScreenLayout,
  type ScreenLayoutProps,
} from './renderScreenLayout';
import type { TabParams } from './routeParams';
import { TAB_SCREENS } from './screenTable';
import { TabBar } from './TabBar';
import { TAB_NAMES } from './tabIcons';

const Tabs = createBottomTabNavigator<TabParams>();

function TabLayout(props: ScreenLayoutProps) {
  return (
    <SafeAreaOverride bottom={useIsTablet() ? undefined : 0}>
      {renderScreenLayout(props)}
      {props.route.name === 'Today' && <NotificationOffer />}
    </SafeAreaOverride>
  );
}

const renderTabLayout = (props: ScreenLayoutProps) => <TabLayout {...props} />;
const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function TabNavigator() {
  const canDispatch = isDispatcher(useCurrentMember());
  const tabBarPosition = useIsTablet() ? 'left' : 'bottom';
  const tabNames = TAB_NAMES.filter(
    name => name in TAB_SCREENS && (name !== 'Dispatch' || canDispatch),
  );
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenLayout={renderTabLayout}
      screenOptions={{ headerShown: false, tabBarPosition }}
    >
      {tabNames.map(name => (
        <Tabs.Screen
          key={name}
          name={name}
          component={TAB_SCREENS[name] as ComponentType}
        />
      ))}
    </Tabs.Navigator>
  );
}
