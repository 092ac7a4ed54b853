import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import {
  Banner,
  Button,
  ConfirmDialog,
  EmptyState,
  OfflineBanner,
  Screen,
  Viewfinder,
} from '../../components';
import { isCameraOff, useCameraPermission } from '../../features/Attendant/useCameraPermission';
import { selectIsLocked } from '../../features/Lock/lockSlice';
import { createOwnerCodes } from '../../features/PassCodes/ownerCodes';
import { decodePumpCode } from '../../features/PassCodes/pumpCodeFormat';
import { usePass } from '../../features/Passes/usePass';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  useLazyGetPumpCodeQuery,
  useOfferPassMutation,
} from '../../services/PassCodes/passCodesApi';
import { getErrorText } from '../../utils/errorText';
import { formatLitres, toDecilitres } from '../../utils/litres';
import { showToast } from '../../utils/toast';

function OfferDialog({ pumpCode: { id, stationName }, pass, limit, onOffered, onCancel }) {
  const { t } = useTranslation('passCodes');
  const dispatch = useDispatch();
  const [offerPass] = useOfferPassMutation();
  const [error, setError] = useState(null);

  async function confirmOffer() {
    setError(null);
    const codes = dispatch(createOwnerCodes(pass, limit));
    const result = codes
      ? await offerPass({ id, passCode: codes.qrText })
      : { error: { message: t('setup.offline') } };
    setError(result.error);
    if (result.data) {
      showToast({ title: t('scan.offered', { station: stationName }) });
      onOffered();
    }
  }

  return (
    <ConfirmDialog
      isVisible
      icon="water-outline"
      title={t('scan.confirmTitle', { station: stationName })}
      message={t('scan.confirmMessage', {
        litres: formatLitres(limit ?? toDecilitres(pass.remainingLitres)),
        grade: t(`grades.${pass.grade}`),
      })}
      confirmLabel={t('scan.confirm')}
      requiresConnection
      error={error}
      onConfirm={confirmOffer}
      onCancel={onCancel}
    />
  );
}

/** Scans the code that an attendant shows, and offers the pass to that attendant. */
export function PumpScanScreen({ navigation, route }) {
  const { passId, limit } = route.params;
  const { t } = useTranslation('passCodes');
  const { data: pass } = usePass(passId);
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isLocked = useSelector(selectIsLocked);
  const [permission, enableCamera] = useCameraPermission();
  const [fetchPumpCode] = useLazyGetPumpCodeQuery();
  const [isTorchOn, setIsTorchOn] = useState(false);
  // The `{text, data, error}` of the latest code. The camera reports it again in every frame.
  const [scan, setScan] = useState(null);

  const [readCode, isReading] = useAsyncAction(async (text) => {
    setScan(null);
    const id = decodePumpCode(text);
    const { data, error } = id ? await fetchPumpCode(id) : { error: { code: 'pump_code_invalid' } };
    setScan(error ? { text, error } : { text, data });
  });

  return (
    <Screen frame="dark" title={t('scan.action')}>
      <OfflineBanner message={t('scan.offline')} />
      {isOnline && scan?.error && (
        <Banner
          tone="danger"
          message={getErrorText(scan.error)}
          actionLabel={t('actions.retry')}
          onAction={() => setScan(null)}
        />
      )}
      {isCameraOff(permission) ? (
        <EmptyState
          icon="videocam-off-outline"
          tone="warning"
          title={t('attendant:camera.deniedTitle')}
          message={t('scan.cameraDenied')}
        >
          <Button
            label={t(`attendant:camera.${permission.canAskAgain ? 'allow' : 'openSettings'}`)}
            onPress={enableCamera}
          />
        </EmptyState>
      ) : (
        <Viewfinder
          instruction={t(isReading ? 'scan.reading' : 'scan.instruction')}
          isActive={isFocused && isOnline && !isLocked && permission !== null && !scan?.data}
          isTorchOn={isTorchOn}
          onTorchChange={setIsTorchOn}
          onScan={(text) => text !== scan?.text && readCode(text)}
        />
      )}
      {scan?.data && pass && (
        <OfferDialog
          pumpCode={scan.data}
          pass={pass}
          limit={limit}
          onOffered={() => navigation.isFocused() && navigation.goBack()}
          onCancel={navigation.goBack}
        />
      )}
    </Screen>
  );
}
