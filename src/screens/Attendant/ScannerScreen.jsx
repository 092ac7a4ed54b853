import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Banner, Button, Icon, IconButton, Screen, Text, Viewfinder } from '../../components';
import { useDevice } from '../../device/DeviceContext';
import { startScannedFill } from '../../features/Attendant/activeFill';
import {
  selectAccessRefusalCode,
  selectOfflineSettings,
} from '../../features/Attendant/attendantSlice';
import { useDeviceTime } from '../../features/Attendant/deviceTime';
import { selectUnseenProblemCount } from '../../features/Attendant/redemptionLogSlice';
import { isCameraOff, useCameraPermission } from '../../features/Attendant/useCameraPermission';
import { useShift } from '../../features/Attendant/useShift';
import { useStation } from '../../features/Attendant/useStation';
import { useUnsyncedRedemptionCount } from '../../features/Attendant/useUnsyncedRedemptionCount';
import { selectIsLocked } from '../../features/Lock/lockSlice';
import { ThemeScope } from '../../features/Theme/ThemeScope';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { formatLitres } from '../../utils/litres';
import { AccessNotice } from './AccessNotice';
import { CameraDenied } from './CameraDenied';
import { QueueBanner } from './QueueBanner';
import { describePeriod } from './shiftText';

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
  const { period, summary } = useShift();
  const { count, decilitres } = summary.total;
  const periodText = describePeriod(t, period, useDeviceTime());

  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-card bg-surface px-4 py-3 active:opacity-70"
    >
      <View className="flex-1">
        <Text variant="secondary" color="textSecondary">
          {period.isOpen ? periodText : `${periodText} · ${t('shift.noneOpen')}`}
        </Text>
        <Text variant="section">
          {t('shift.summary', { count, litres: formatLitres(decilitres) })}
        </Text>
      </View>
      <Icon name="chevron-forward" />
    </Pressable>
  );
}

function ScanArea({ permission, onEnableCamera, ...torchProps }) {
  const { t } = useTranslation('attendant');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const isFocused = useIsFocused();
  const isLocked = useSelector(selectIsLocked);

  // The camera reports every frame: those after the first are dropped.
  const [openFill] = useAsyncAction(async (text) => {
    haptics.notifySelection();
    const { error } = await dispatch(startScannedFill(text));
    if (error) {
      navigation.navigate('Refusal', { error });
    }
  });

  return isCameraOff(permission) ? (
    <CameraDenied canAskAgain={permission.canAskAgain} onEnable={onEnableCamera} />
  ) : (
    <Viewfinder
      instruction={t('scanner.instruction')}
      isActive={isFocused && !isLocked && permission !== null}
      onScan={(text) => navigation.isFocused() && openFill(text)}
      {...torchProps}
    />
  );
}

/** The two ways to start a fill without the camera. Each screen explains that it needs a connection. */
function OtherCodeButtons({ isPrimary }) {
  const { t } = useTranslation('attendant');
  const navigation = useNavigation();

  return (
    <View className="flex-row items-center gap-2">
      <Button
        label={t('scanner.typeCode')}
        icon="keypad-outline"
        variant={isPrimary ? 'primary' : 'muted'}
        className="flex-1"
        onPress={() => navigation.navigate('ShortCode')}
      />
      <IconButton
        icon="qr-code-outline"
        label={t('pumpCode.title')}
        variant="muted"
        onPress={() => navigation.navigate('PumpCode')}
      />
    </View>
  );
}

export function ScannerScreen(torchProps) {
  const { t } = useTranslation('attendant');
  const navigation = useNavigation();
  const { stationName } = useStation();
  const isOnline = useIsOnline();
  const problemCount = useSelector(selectUnseenProblemCount);
  const accessRefusalCode = useSelector(selectAccessRefusalCode);
  const [permission, enableCamera] = useCameraPermission();
  // A short screen fits the viewfinder with a banner or with the summary, which the menu repeats.
  const isSummaryHidden = useIsShortScreen() && (!isOnline || problemCount > 0);
  const showShift = () => navigation.navigate('Shift');

  return (
    <Screen
      frame="plain"
      overline={t('mode')}
      title={stationName ?? ''}
      back="none"
      action={{
        icon: 'menu',
        label: t('scanner.menu'),
        onPress: () => navigation.navigate('StationMenu'),
      }}
      footer={
        !accessRefusalCode && <OtherCodeButtons isPrimary={isCameraOff(permission) && isOnline} />
      }
    >
      {isOnline ? <QueueBanner /> : <OfflineStatus canScan={!isCameraOff(permission)} />}
      {problemCount > 0 && (
        <Banner
          tone="danger"
          title={t('queue.conflicts', { count: problemCount })}
          actionLabel={t('queue.review')}
          onAction={showShift}
        />
      )}
      {accessRefusalCode ? (
        <AccessNotice code={accessRefusalCode} />
      ) : (
        <ScanArea permission={permission} onEnableCamera={enableCamera} {...torchProps} />
      )}
      {!isSummaryHidden && <ShiftSummary onPress={showShift} />}
    </Screen>
  );
}
