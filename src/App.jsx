import '../global.css';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ToastHost } from './components';
import { fontAssets } from './constants/fonts';
import { DeviceProvider } from './device/DeviceContext';
import { trackSystemUi } from './device/systemUi';
import { AppTheme } from './features/Theme/AppTheme';
import { i18n } from './locales/i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { LockGate } from './screens/Lock/LockGate';
import { ErrorBoundary } from './screens/Recovery/ErrorBoundary';
import { StoreLifecycle } from './store/StoreLifecycle';
import { useAppStore } from './store/useAppStore';

SplashScreen.preventAutoHideAsync();

export default function App({ device: adapters, apiUrl }) {
  const device = useMemo(() => trackSystemUi(adapters), [adapters]);
  const store = useAppStore({ device, apiUrl });
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = store !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <DeviceProvider device={device}>
      <Provider store={store}>
        <StoreLifecycle />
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
      </Provider>
    </DeviceProvider>
  );
}
