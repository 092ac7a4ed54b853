import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ConfirmDialog } from '../../components';
import { useDevice } from '../../device/DeviceContext';
import { closeFill } from '../../features/Attendant/activeFill';
import { isFillStopped } from '../../features/Attendant/activeFillSlice';
import { useDeviceTime } from '../../features/Attendant/deviceTime';
import { readLitresEntry } from '../../features/Attendant/litresEntry';
import { recordRedemption } from '../../features/Attendant/recordRedemption';
import { InterruptionStep } from './InterruptionStep';
import { LitresStep } from './LitresStep';
import { OdometerStep } from './OdometerStep';

/** Asks for the litres of `fill`, and then for the odometer if the pass's owner requires it. */
export function FillForm({ fill }) {
  const { t } = useTranslation('attendant');
  const dispatch = useDispatch();
  const { haptics } = useDevice();
  const isStopped = isFillStopped(fill, useDeviceTime());
  const [text, setText] = useState('');
  const [error, setError] = useState(null);
  const [isAskingOdometer, setIsAskingOdometer] = useState(false);
  const [isConfirmingExit, setIsConfirmingExit] = useState(false);
  const entry = { text, ...readLitresEntry(text, fill.pass.availableDecilitres ?? Infinity) };

  async function saveFill(odometerKm) {
    setError(null);
    const result = await dispatch(
      recordRedemption(fill, { decilitres: entry.decilitres, odometerKm }),
    );
    if (result.error) {
      haptics.notifyError();
      setError(result.error);
    }
  }

  function changeText(update) {
    setText(update);
    setError(null);
  }

  function goBack() {
    if (isAskingOdometer) {
      setIsAskingOdometer(false);
    } else if (entry.problem !== 'empty' || isStopped) {
      setIsConfirmingExit(true);
    } else {
      dispatch(closeFill());
    }
  }
  usePreventRemove(true, goBack);

  if (isAskingOdometer) {
    return (
      <OdometerStep
        fill={fill}
        decilitres={entry.decilitres}
        error={error}
        onBack={goBack}
        onConfirm={saveFill}
      />
    );
  }
  const Step = isStopped ? InterruptionStep : LitresStep;
  return (
    <>
      <Step
        fill={fill}
        entry={entry}
        error={error}
        onChangeText={changeText}
        onBack={goBack}
        onConfirm={() => (fill.pass.requiresOdometer ? setIsAskingOdometer(true) : saveFill())}
      />
      <ConfirmDialog
        isVisible={isConfirmingExit}
        isDestructive
        icon="water-outline"
        title={t('record.discardTitle')}
        message={t('record.discardMessage')}
        confirmLabel={t('record.discard')}
        cancelLabel={t('record.keep')}
        onConfirm={() => dispatch(closeFill())}
        onCancel={() => setIsConfirmingExit(false)}
      />
    </>
  );
}
