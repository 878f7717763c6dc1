import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { InvitationScreen } from '../screens/auth/InvitationScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { NavigationFrame } from './NavigationFrame';
import { renderScreenLayout } from './renderScreenLayout';
import type { AuthStackParams } from './routeParams';
import type { PendingLink } from './usePendingLink';

const Stack = createNativeStackNavigator<AuthStackParams>();

export function AuthNavigator(pendingLink: PendingLink) {
  return (
    <NavigationFrame
      edgeColor="page"
      overlay={<AuthLinkRouter {...pendingLink} />}
    >
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Invitation" component={InvitationScreen} />
        <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      </Stack.Navigator>
    </NavigationFrame>
  );
}

/** A job link stays pending until a member signs in. */
function AuthLinkRouter({ link, clearLink }: PendingLink) {
  const navigation = useNavigation<NavigationProp<AuthStackParams>>();
  useEffect(() => {
    if (link && link.screen !== 'JobDetail') {
      clearLink();
      navigation.navigate(link.screen, { token: link.token });
    }
  }, [link, clearLink, navigation]);
  return null;
}
