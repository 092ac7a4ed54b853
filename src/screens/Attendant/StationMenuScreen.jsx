import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button, ConfirmDialog, ListCard, ListRow, Screen, SectionHeader } from '../../components';
import { selectIsSunlightOn, sunlightToggled } from '../../features/Attendant/attendantSlice';
import { useStation } from '../../features/Attendant/useStation';
import { useUnsyncedRedemptionCount } from '../../features/Attendant/useUnsyncedRedemptionCount';
import { useLeaveStationMutation } from '../../services/Attendant/attendantApi';
import { showToast } from '../../utils/toast';
import { QueueBadge } from './QueueBanner';
import { StockCard } from './StockCard';

function LeaveStation({ onLeft }) {
  const { t } = useTranslation('attendant');
  const { stationName: station } = useStation();
  const count = useUnsyncedRedemptionCount();
  const [leaveStation, { error }] = useLeaveStationMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmLeaving() {
    const { data } = await leaveStation();
    if (data) {
      setIsConfirming(false);
      showToast({ title: t('station.left', { station }) });
      onLeft();
    }
  }

  return (
    <>
      <Button
        label={t('station.leave')}
        variant="danger"
        className="mt-auto pt-2"
        disabledReason={count > 0 ? t('station.leaveBlocked', { count }) : null}
        requiresConnection={count === 0}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        icon="exit-outline"
        title={t('station.leaveTitle', { station })}
        message={t('station.leaveMessage')}
        confirmLabel={t('station.leaveConfirm')}
        isDestructive
        requiresConnection
        error={error}
        onConfirm={confirmLeaving}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

export function StationMenuScreen({ navigation }) {
  const { t } = useTranslation('attendant');
  const { stationName } = useStation();
  const dispatch = useDispatch();
  const isSunlightOn = useSelector(selectIsSunlightOn);
  const queueLength = useUnsyncedRedemptionCount();
  const closeMode = () => navigation.getParent().popTo('Tabs', { screen: 'Passes' });

  return (
    <Screen frame="plain" overline={t('mode')} title={stationName ?? ''}>
      <ListCard>
        <ListRow
          icon="list-outline"
          title={t('shift.title')}
          trailing={<QueueBadge count={queueLength} />}
          control="chevron"
          onPress={() => navigation.navigate('Shift')}
        />
        <ListRow
          icon="qr-code-outline"
          title={t('pumpCode.title')}
          subtitle={t('pumpCode.hint')}
          control="chevron"
          onPress={() => navigation.navigate('PumpCode')}
        />
        <ListRow
          icon="sunny-outline"
          title={t('station.sunlight')}
          subtitle={t('station.sunlightHint')}
          control="switch"
          isChecked={isSunlightOn}
          onPress={() => dispatch(sunlightToggled())}
        />
        <ListRow
          icon="wallet-outline"
          title={t('station.myPasses')}
          control="chevron"
          onPress={closeMode}
        />
      </ListCard>
      <SectionHeader title={t('station.stock')} />
      <StockCard />
      <LeaveStation onLeft={closeMode} />
    </Screen>
  );
}
