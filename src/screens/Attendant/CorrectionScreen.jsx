import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button, Screen } from '../../components';
import { useDevice } from '../../device/DeviceContext';
import {
  calculateCorrectionLimit,
  correctRedemption,
} from '../../features/Attendant/changeRedemption';
import { applyLitresKey, readLitresEntry } from '../../features/Attendant/litresEntry';
import { selectRecord, selectRecords } from '../../features/Attendant/redemptionLogSlice';
import { formatLitres } from '../../utils/litres';
import { Keypad } from './Keypad';
import { DisplayHint, LitresDisplay } from './KeypadDisplay';
import { describeGrade } from './redemptionText';

export function CorrectionScreen({ navigation, route }) {
  const { t } = useTranslation('attendant');
  const dispatch = useDispatch();
  const { haptics } = useDevice();
  const record = useSelector((state) => selectRecord(state, route.params.id));
  const availableDecilitres = calculateCorrectionLimit(record, useSelector(selectRecords));
  const [text, setText] = useState('');
  const [error, setError] = useState(null);
  const entry = { text, ...readLitresEntry(text, availableDecilitres) };
  const confirmLabel = t('correction.confirm', { litres: formatLitres(entry.decilitres) });

  async function saveCorrection() {
    setError(null);
    const result = await dispatch(correctRedemption(record, entry.decilitres));
    if (result.error) {
      haptics.notifyError();
      setError(result.error);
    } else if (navigation.isFocused()) {
      // After a late answer, going back would close whichever screen is open by then.
      haptics.notifySuccess();
      navigation.goBack();
    }
  }

  function pressKey(key) {
    setText((current) => applyLitresKey(current, key));
    setError(null);
  }

  return (
    <Screen
      frame="plain"
      title={t('correction.title')}
      footer={
        <>
          <Keypad onKeyPress={pressKey} />
          <Button
            label={entry.problem === 'empty' ? t('record.confirmEmpty') : confirmLabel}
            disabled={Boolean(entry.problem)}
            requiresConnection={!record.passCode}
            onPress={saveCorrection}
          />
        </>
      }
    >
      <LitresDisplay
        entry={entry}
        limit={{ availableDecilitres, limitedBy: 'correction' }}
        error={error}
      >
        <DisplayHint>
          {t('correction.recorded', {
            litres: formatLitres(record.decilitres),
            grade: describeGrade(t, record),
          })}
        </DisplayHint>
      </LitresDisplay>
    </Screen>
  );
}
