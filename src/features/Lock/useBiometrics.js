import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';

import { useDevice } from '../../device/DeviceContext';
import { showToast } from '../../utils/toast';
import { lockSettingChanged } from './lockSlice';

/** `kind` is 'fingerprint', 'face' or null. `enableLock` first checks that the prompt succeeds. */
export function useBiometrics() {
  const { t } = useTranslation('profile');
  const dispatch = useDispatch();
  const { biometrics } = useDevice();
  const [kind, setKind] = useState(null);

  useEffect(() => {
    const updateKind = () => biometrics.getKind().then(setKind);
    updateKind();
    // The user may enrol in the phone's settings and come back.
    const subscription = AppState.addEventListener('change', updateKind);
    return () => subscription.remove();
  }, [biometrics]);

  async function enableLock() {
    const result = await biometrics.authenticate(t('lock.enablePrompt'));
    if (result === 'success') {
      dispatch(lockSettingChanged(true));
      showToast({ title: t('lock.enabled') });
    } else if (result === 'failed') {
      showToast({ type: 'error', title: t('lock.notEnabled') });
    }
  }

  return { kind, icon: kind === 'face' ? 'happy-outline' : 'finger-print', enableLock };
}
