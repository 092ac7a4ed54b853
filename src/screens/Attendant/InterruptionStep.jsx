import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button, Icon, Screen, Text } from '../../components';
import { useDevice } from '../../device/DeviceContext';
import { closeFill } from '../../features/Attendant/activeFill';
import { applyLitresKey } from '../../features/Attendant/litresEntry';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getErrorText } from '../../utils/errorText';
import { formatLitres } from '../../utils/litres';
import { Keypad } from './Keypad';
import { DisplayHint, LitresDisplay, MAX_DISPLAY_FONT_SCALE } from './KeypadDisplay';

function StopCard({ refusal }) {
  const { t } = useTranslation('attendant');
  const message = getErrorText(refusal);
  const textProps = { color: 'background', maxFontSizeMultiplier: MAX_DISPLAY_FONT_SCALE };
  useAnnouncement(`${t('interruption.title')}. ${message}`);

  return (
    <View role="alert" className="gap-1 rounded-card bg-danger px-4 py-3">
      <View className="flex-row items-center gap-2">
        <Icon name="hand-left" color="background" />
        <Text role="heading" variant="title" className="shrink" {...textProps}>
          {t('interruption.title')}
        </Text>
      </View>
      <Text variant="secondaryBold" {...textProps}>
        {message}
      </Text>
    </View>
  );
}

/** A fill that was allowed is no longer valid, and the pump may have run. */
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
      <StopCard refusal={fill.refusal ?? { code: 'fill_lapsed' }} />
      <LitresDisplay entry={entry} limit={fill.pass} error={error}>
        <DisplayHint>{t('interruption.question')}</DisplayHint>
      </LitresDisplay>
    </Screen>
  );
}
