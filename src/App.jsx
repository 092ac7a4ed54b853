import '../global.css';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ToastHost } from './components';
import { fontAssets } from './constants/fonts';
import { DeviceProvider } from './device/DeviceContext';
import { AppTheme } from './features/Theme/AppTheme';
import { i18n } from './locales/i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { useAppStore } from './store/useAppStore';

SplashScreen.preventAutoHideAsync();

export default function App({ device, apiUrl }) {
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
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider>
            <AppTheme>
              <RootNavigator />
              <ToastHost />
            </AppTheme>
          </SafeAreaProvider>
        </I18nextProvider>
      </Provider>
    </DeviceProvider>
  );
}
