import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Banner, Button, Screen } from '../../components';
import { useDevice } from '../../device/DeviceContext';
import { closeFill } from '../../features/Attendant/activeFill';
import { applyLitresKey } from '../../features/Attendant/litresEntry';
import { getErrorText } from '../../utils/errorText';
import { formatLitres } from '../../utils/litres';
import { Keypad } from './Keypad';
import { DisplayHint, LitresDisplay } from './KeypadDisplay';

/** The server refused a fill that the device had already allowed, so the pump may be running. */
export function InterruptionStep({ fill, entry, error, onChangeText, onConfirm }) {
  const { t } = useTranslation('attendant');
  const dispatch = useDispatch();
  const { haptics } = useDevice();

  useEffect(() => {
    haptics.notifyError();
  }, [haptics]);

  return (
    <Screen
      frame="plain"
      title={t('interruption.title')}
      back="none"
      footer={
        <>
          <Keypad onKeyPress={(key) => onChangeText((text) => applyLitresKey(text, key))} />
          {entry.problem === 'empty' ? (
            <Button
              label={t('interruption.nothing')}
              variant="secondary"
              onPress={() => dispatch(closeFill())}
            />
          ) : (
            <Button
              label={t('interruption.report', { litres: formatLitres(entry.decilitres) })}
              disabled={Boolean(entry.problem)}
              onPress={onConfirm}
            />
          )}
        </>
      }
    >
      <Banner tone="danger" icon="hand-left" message={getErrorText(fill.refusal)} />
      <LitresDisplay entry={entry} limit={fill.pass} error={error}>
        <DisplayHint>{t('interruption.question')}</DisplayHint>
      </LitresDisplay>
    </Screen>
  );
}
