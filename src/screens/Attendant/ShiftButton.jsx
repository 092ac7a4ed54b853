import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button, ConfirmDialog } from '../../components';
import { closeShift, openShift } from '../../features/Attendant/shifts';
import { useStation } from '../../features/Attendant/useStation';

/** Closes `openPeriod`, or opens a shift if there is none. `onChanged` gets a closed shift's id. */
export function ShiftButton({ openPeriod, onChanged }) {
  const { t } = useTranslation('attendant');
  const dispatch = useDispatch();
  const { stationId } = useStation();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmOpening() {
    dispatch(openShift({ stationId }));
    onChanged(null);
  }

  function confirmClosing() {
    dispatch(closeShift(openPeriod.id));
    setIsConfirming(false);
    onChanged(openPeriod.id);
  }

  return (
    <>
      <Button
        label={t(openPeriod ? 'shift.close' : 'shift.open')}
        icon={openPeriod ? 'stop-circle-outline' : 'play-circle-outline'}
        onPress={openPeriod ? () => setIsConfirming(true) : confirmOpening}
      />
      <ConfirmDialog
        isVisible={isConfirming && Boolean(openPeriod)}
        icon="stop-circle-outline"
        title={t('shift.closeTitle')}
        message={t('shift.closeMessage')}
        confirmLabel={t('shift.closeConfirm')}
        onConfirm={confirmClosing}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
