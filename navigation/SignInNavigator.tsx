import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CodeScreen } from '~/components/screens/signIn/CodeScreen';
import { EmailScreen } from '~/components/screens/signIn/EmailScreen';
import { SignInScreen } from '~/components/screens/signIn/SignInScreen';

import type { SignInRoutes } from './routes';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<SignInRoutes>();

export function SignInNavigator(): ReactElement {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Email" component={EmailScreen} />
        <Stack.Screen name="Code" component={CodeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
