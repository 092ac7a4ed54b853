import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen } from '../../components';
import { applyOdometerKey } from '../../features/Attendant/litresEntry';
import { getErrorText } from '../../utils/errorText';
import { formatLitres } from '../../utils/litres';
import { Keypad } from './Keypad';
import { DisplayHint, KeypadDisplay } from './KeypadDisplay';
import { describeVehicle } from './redemptionText';

export function OdometerStep({ fill, decilitres, error, onBack, onConfirm }) {
  const { t } = useTranslation('attendant');
  const [text, setText] = useState('');
  const confirmLabel = t('record.confirm', { litres: formatLitres(decilitres) });

  return (
    <Screen
      frame="plain"
      overline={describeVehicle(t, fill.pass)}
      title={t('odometer.title')}
      onBack={onBack}
      footer={
        <>
          <Keypad
            hasDecimalPoint={false}
            onKeyPress={(key) => setText((current) => applyOdometerKey(current, key))}
          />
          <Button
            label={text ? confirmLabel : t('odometer.confirmEmpty')}
            disabled={!text}
            onPress={() => onConfirm(Number(text))}
          />
        </>
      }
    >
      <KeypadDisplay
        label={t('odometer.label')}
        text={text}
        unit={t('odometer.unit')}
        errorText={error && getErrorText(error)}
      >
        <DisplayHint>{t('odometer.hint')}</DisplayHint>
      </KeypadDisplay>
    </Screen>
  );
}
