import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button, EmptyState, QrCode, Screen, Skeleton, Spinner, Text } from '../../components';
import { spacing } from '../../constants/theme';
import { startScannedFill } from '../../features/Attendant/activeFill';
import { useDeviceTime } from '../../features/Attendant/deviceTime';
import { useStation } from '../../features/Attendant/useStation';
import { encodePumpCode } from '../../features/PassCodes/pumpCodeFormat';
import { useMaximumBrightness } from '../../features/Passes/useMaximumBrightness';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  useCreatePumpCodeMutation,
  useGetPumpCodeOfferQuery,
} from '../../services/Attendant/attendantApi';
import { getErrorText } from '../../utils/errorText';

// A live event usually comes first.
const POLLING_INTERVAL_MS = 2_000;
const QR_HEIGHT_RATIO = 0.45;
// Four modules on each side of a version 3 code, which has 29.
const QR_MARGIN_RATIO = 4 / (29 + 8);

/** Shows the code with `id`, and opens the fill when a customer has offered a pass to it. */
function WaitingCode({ id }) {
  const { t } = useTranslation('attendant');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const size = Math.min(width - 2 * spacing.page, Math.round(height * QR_HEIGHT_RATIO));
  const passCode = useGetPumpCodeOfferQuery(id ?? skipToken, {
    pollingInterval: POLLING_INTERVAL_MS,
  }).currentData?.passCode;
  useMaximumBrightness();

  useEffect(() => {
    if (passCode) {
      dispatch(startScannedFill(passCode)).then(
        ({ error }) => error && navigation.replace('Refusal', { error }),
      );
    }
  }, [dispatch, navigation, passCode]);

  return (
    <View className="grow justify-center gap-4">
      {id ? (
        <QrCode
          value={encodePumpCode(id)}
          size={size}
          marginRatio={QR_MARGIN_RATIO}
          label={t('pumpCode.qrLabel')}
        />
      ) : (
        <Skeleton height={size} />
      )}
      <Text className="text-center">{t('pumpCode.instructions')}</Text>
      <View className="flex-row items-center justify-center gap-2">
        <Spinner color="textSecondary" />
        <Text color="textSecondary" className="shrink">
          {t('pumpCode.waiting')}
        </Text>
      </View>
    </View>
  );
}

export function PumpCodeScreen() {
  const { t } = useTranslation('attendant');
  const isOnline = useIsOnline();
  const now = useDeviceTime();
  const { stationName } = useStation();
  const [createPumpCode, { data: pumpCode, error }] = useCreatePumpCodeMutation();
  const isExpired = pumpCode && Date.parse(pumpCode.expiresAt) <= now;

  useEffect(() => {
    createPumpCode();
  }, [createPumpCode]);

  function renderBody() {
    if (!isOnline) {
      return (
        <EmptyState
          icon="cloud-offline-outline"
          tone="warning"
          title={t('refusal.connectionTitle')}
          message={t('pumpCode.offline')}
        />
      );
    }
    if (error || isExpired) {
      return (
        <EmptyState
          icon="qr-code-outline"
          tone="warning"
          title={t(error ? 'pumpCode.failed' : 'pumpCode.expired')}
          message={error && getErrorText(error)}
        >
          <Button label={t('pumpCode.renew')} onPress={() => createPumpCode()} />
        </EmptyState>
      );
    }
    return <WaitingCode id={pumpCode?.id} />;
  }

  return (
    <Screen frame="plain" overline={stationName} title={t('pumpCode.title')}>
      {renderBody()}
    </Screen>
  );
}
