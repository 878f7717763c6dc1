import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { PushMessageBanner } from '../components/sync/PushMessageBanner';
import { MemberLinkRouter } from './MemberLinkRouter';
import { NavigationFrame } from './NavigationFrame';
import { renderScreenLayout } from './renderScreenLayout';
import { APP_BARS, STACK_SCREENS } from './screenTable';
import { TabNavigator } from './TabNavigator';
import type { PendingLink } from './usePendingLink';

const Stack = createNativeStackNavigator();

export function MemberNavigator(pendingLink: PendingLink) {
  return (
    <NavigationFrame
      edgeColor="card"
      overlay={
        <>
          <MemberLinkRouter {...pendingLink} />
          <PushMessageBanner />
        </>
      }
    >
      {Object.entries(APP_BARS).map(([name, AppBar]) => (
        <AppBar key={name} />
      ))}
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        // From iOS 26 a swipe anywhere goes back by default, which competes with dragging a map.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {Object.entries(STACK_SCREENS).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
          />
        ))}
      </Stack.Navigator>
    </NavigationFrame>
  );
}
