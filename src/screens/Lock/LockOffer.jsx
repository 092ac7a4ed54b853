import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Button, Card, IconCircle, Text } from '../../components';
import { lockSettingChanged, selectIsLockOffered } from '../../features/Lock/lockSlice';
import { useBiometrics } from '../../features/Lock/useBiometrics';

/**
 * The prompt after a sign-in. It is a card, not a dialog, so it delays no claim or pass code.
 * `fallback` is rendered when there is nothing to offer.
 */
export function LockOffer({ fallback }) {
  const { t } = useTranslation('profile');
  const dispatch = useDispatch();
  const isOffered = useSelector(selectIsLockOffered);
  const { kind, icon, enableLock } = useBiometrics();

  if (!isOffered || !kind) return fallback;
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconCircle name={icon} tone="accent" />
        <View className="flex-1">
          <Text role="heading" variant="bodyBold">
            {t('lock.offerTitle')}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {t(`lock.hint.${kind}`)}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('lock.decline')}
          variant="secondary"
          className="grow"
          onPress={() => dispatch(lockSettingChanged(false))}
        />
        <Button label={t('lock.accept')} className="grow" onPress={enableLock} />
      </View>
    </Card>
  );
}
