import '../global.css';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from './components';
import { fontAssets } from './constants/fonts';
import { DeviceProvider } from './device/DeviceContext';
import { AppTheme } from './features/Theme/AppTheme';
import { i18n } from './locales/i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { LockGate } from './screens/Lock/LockGate';
import { ErrorBoundary } from './screens/Recovery/ErrorBoundary';
import { StoreProvider } from './store/StoreProvider';

SplashScreen.preventAutoHideAsync();

function AppContent({ device }) {
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaProvider>
        <AppTheme>
          <LockGate>
            <ErrorBoundary onError={device.crashReporter.reportError}>
              <RootNavigator />
            </ErrorBoundary>
            <ToastHost />
          </LockGate>
        </AppTheme>
      </SafeAreaProvider>
    </I18nextProvider>
  );
}

export default function App({ device, apiUrl }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  return (
    <DeviceProvider device={device}>
      <StoreProvider device={device} apiUrl={apiUrl}>
        {(areFontsLoaded || fontError !== null) && <AppContent device={device} />}
      </StoreProvider>
    </DeviceProvider>
  );
}
