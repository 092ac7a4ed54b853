import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { LinkRow, ListCard, ListRow, SectionHeader } from '../../components';
import { lockSettingChanged, selectIsLockEnabled } from '../../features/Lock/lockSlice';
import { useBiometrics } from '../../features/Lock/useBiometrics';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { FreezeRow, LostPhoneRow } from '../Security/SecurityLinks';

function BiometricUnlockRow() {
  const { t } = useTranslation('profile');
  const dispatch = useDispatch();
  const isEnabled = useSelector(selectIsLockEnabled);
  const { kind, icon, enableLock } = useBiometrics();
  const [toggleLock] = useAsyncAction(() =>
    isEnabled ? dispatch(lockSettingChanged(false)) : enableLock(),
  );

  return (
    <ListRow
      icon={icon}
      title={t('lock.setting')}
      subtitle={kind ? t(`lock.hint.${kind}`) : t('lock.notEnrolled')}
      control="switch"
      isChecked={isEnabled}
      disabled={!kind && !isEnabled}
      onPress={toggleLock}
    />
  );
}

/** `user` is undefined until it loads. */
export function SecuritySettings({ user }) {
  const { t } = useTranslation('profile');
  const methodNames = user?.authProviders.map((provider) => t(`providers.${provider}`));

  return (
    <>
      <SectionHeader title={t('home.security')} />
      <ListCard>
        <BiometricUnlockRow />
        <LinkRow
          route="SignInMethods"
          icon="link-outline"
          title={t('methods.title')}
          subtitle={methodNames?.join(' · ')}
        />
        <LinkRow route="Passkeys" icon="key-outline" title={t('passkeys.title')} />
        <LinkRow
          route="Devices"
          icon="phone-portrait-outline"
          title={t('security:devices.title')}
        />
        <LostPhoneRow />
        <FreezeRow />
      </ListCard>
    </>
  );
}
