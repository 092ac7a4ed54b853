import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';

import { Banner, Button, StandaloneScreen } from '../../components';
import { useDevice } from '../../device/DeviceContext';
import { signOut } from '../../features/Auth/signOut';
import { unlocked } from '../../features/Lock/lockSlice';
import { useBiometrics } from '../../features/Lock/useBiometrics';
import { useAsyncAction } from '../../hooks/useAsyncAction';

/** Android's back button leaves the app, and does not reach the screens under the lock. */
function exitApp() {
  BackHandler.exitApp();
  return true;
}

export function LockScreen() {
  const { t } = useTranslation('profile');
  const dispatch = useDispatch();
  const { biometrics } = useDevice();
  const { icon } = useBiometrics();
  const [hasFailed, setHasFailed] = useState(false);

  const [unlockApp, isPrompting] = useAsyncAction(async () => {
    setHasFailed(false);
    const result = await biometrics.authenticate(t('lock.unlockPrompt'));
    setHasFailed(result === 'failed');
    if (result === 'success') {
      dispatch(unlocked());
    }
  });
  const openPrompt = useEffectEvent(unlockApp);

  useEffect(() => {
    Keyboard.dismiss();
    // The prompt opens by itself, so that the lock adds no tap on the way to a pass code.
    openPrompt();
    const subscription = BackHandler.addEventListener('hardwareBackPress', exitApp);
    return () => subscription.remove();
  }, []);

  return (
    <StandaloneScreen icon={icon} title={t('lock.title')} message={t('lock.message')}>
      {hasFailed && <Banner tone="danger" message={t('lock.failed')} />}
      <Button label={t('lock.unlock')} isLoading={isPrompting} onPress={unlockApp} />
      {/* Signing out erases the cached passes, and offline there would be no way back in. */}
      <Button
        label={t('lock.useCode')}
        variant="secondary"
        requiresConnection
        onPress={() => dispatch(signOut('lock_fallback'))}
      />
    </StandaloneScreen>
  );
}
