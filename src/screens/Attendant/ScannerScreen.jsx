import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Banner, Button, Icon, Screen, Text } from '../../components';
import { useDevice } from '../../device/DeviceContext';
import { selectOfflineSettings } from '../../features/Attendant/attendantSlice';
import { lookUpPass } from '../../features/Attendant/lookUpPass';
import { selectUnseenConflictCount } from '../../features/Attendant/redemptionLogSlice';
import { useCameraPermission } from '../../features/Attendant/useCameraPermission';
import { useShift } from '../../features/Attendant/useShift';
import { useStation } from '../../features/Attendant/useStation';
import { useUnsyncedRedemptionCount } from '../../features/Attendant/useUnsyncedRedemptionCount';
import { selectIsLocked } from '../../features/Lock/lockSlice';
import { ThemeScope } from '../../features/Theme/ThemeScope';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { formatLitres } from '../../utils/litres';
import { CameraDenied } from './CameraDenied';
import { QueueBanner } from './QueueBanner';
import { Viewfinder } from './Viewfinder';

function OfflineStatus({ canScan }) {
  const { t } = useTranslation('attendant');
  const isReady = useSelector(selectOfflineSettings) !== null;
  const count = useUnsyncedRedemptionCount();
  const queueBadge = count > 0 && (
    <View className="rounded-full bg-warning px-3 py-1.5">
      <Text variant="captionBold" color="onCharcoal">
        {t('queue.badge', { count })}
      </Text>
    </View>
  );

  // The light banner stands out on the dark screen, also in sunlight.
  return (
    <ThemeScope scheme="light" className="w-full">
      <Banner
        icon="cloud-offline-outline"
        title={t('scanner.offlineTitle')}
        message={isReady ? canScan && t('scanner.offlineMessage') : t('scanner.notReadyMessage')}
        trailing={queueBadge}
      />
    </ThemeScope>
  );
}

function ShiftSummary({ onPress }) {
  const { t } = useTranslation('attendant');
  const { redemptionCount, totalDecilitres } = useShift().shift;

  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-card bg-surface px-4 py-3 active:opacity-70"
    >
      <View className="flex-1">
        <Text variant="secondary" color="textSecondary">
          {t('shift.today')}
        </Text>
        <Text variant="section">
          {t('shift.summary', { count: redemptionCount, litres: formatLitres(totalDecilitres) })}
        </Text>
      </View>
      <Icon name="chevron-forward" />
    </Pressable>
  );
}

export function ScannerScreen({ navigation }) {
  const { t } = useTranslation('attendant');
  const dispatch = useDispatch();
  const { haptics } = useDevice();
  const { stationName } = useStation();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isLocked = useSelector(selectIsLocked);
  const conflictCount = useSelector(selectUnseenConflictCount);
  const [permission, enableCamera] = useCameraPermission();
  const isCameraOff = permission !== null && permission.status !== 'granted';
  // A short screen fits the viewfinder with a banner or with the summary, which the menu repeats.
  const isSummaryHidden = useIsShortScreen() && (!isOnline || conflictCount > 0);
  const openShift = () => navigation.navigate('Shift');

  // The camera reports every frame: those during a check, or after it has navigated, are dropped.
  const [checkCode, isChecking] = useAsyncAction(async (text) => {
    haptics.notifySelection();
    const { pass, error } = await dispatch(lookUpPass(text));
    if (navigation.isFocused()) {
      navigation.navigate(...(pass ? ['RecordRedemption', { pass }] : ['Refusal', { error }]));
    }
  });

  return (
    <Screen
      frame="dark"
      overline={t('mode')}
      title={stationName ?? ''}
      back="none"
      action={{
        icon: 'menu',
        label: t('scanner.menu'),
        onPress: () => navigation.navigate('StationMenu'),
      }}
      footer={
        <Button
          label={t('scanner.typeCode')}
          icon="keypad-outline"
          variant={permission?.status === 'denied' && isOnline ? 'primary' : 'muted'}
          onPress={() => navigation.navigate('ShortCode')}
        />
      }
    >
      {isOnline ? <QueueBanner /> : <OfflineStatus canScan={!isCameraOff} />}
      {conflictCount > 0 && (
        <Banner
          tone="danger"
          title={t('queue.conflicts', { count: conflictCount })}
          actionLabel={t('queue.review')}
          onAction={openShift}
        />
      )}
      {isCameraOff ? (
        <CameraDenied canAskAgain={permission.canAskAgain} onEnable={enableCamera} />
      ) : (
        <Viewfinder
          isActive={isFocused && !isLocked && permission !== null}
          isChecking={isChecking}
          onScan={(text) => navigation.isFocused() && checkCode(text)}
        />
      )}
      {!isSummaryHidden && <ShiftSummary onPress={openShift} />}
    </Screen>
  );
}
