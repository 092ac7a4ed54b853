import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';

import { useTheme } from '../features/Theme/ThemeScope';
import { SignInAlertHost } from '../screens/Security/SignInAlerts';
import { selectIsSignedIn } from '../state/sessionSlice';
import { linking } from './linking';
import { MotoristTabs } from './MotoristTabs';
import { navigationRef } from './navigationRef';
import { routes } from './routes';
import { useClaimResumption } from './useClaimResumption';
import { useReopenAttendantMode } from './useReopenAttendantMode';

const Stack = createNativeStackNavigator();

function listRoutes(requiredAccess) {
  return routes.filter(({ access = 'signedIn' }) => access === requiredAccess);
}

// The first route of each list is the one that the stack opens when the session changes.
const signedInRoutes = [
  { name: 'Tabs', component: MotoristTabs },
  ...listRoutes('signedIn'),
  ...listRoutes('any'),
];
const signedOutRoutes = [...listRoutes('signedOut'), ...listRoutes('any')];

function RootStack() {
  const isSignedIn = useSelector(selectIsSignedIn);

  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {(isSignedIn ? signedInRoutes : signedOutRoutes).map(({ name, component, options }) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Stack.Navigator>
      {isSignedIn && <SignInAlertHost />}
    </>
  );
}

export function RootNavigator() {
  const { colors } = useTheme();
  const resumeClaim = useClaimResumption();
  const reopenAttendantMode = useReopenAttendantMode();
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  function restoreScreens() {
    reopenAttendantMode();
    resumeClaim();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      onReady={restoreScreens}
    >
      <RootStack />
    </NavigationContainer>
  );
}
