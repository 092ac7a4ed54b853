import { useTranslation } from 'react-i18next';

import { Button, Screen, TextLink } from '../../components';
import { applyLitresKey } from '../../features/Attendant/litresEntry';
import { formatLitres, MIN_DECILITRES, toLitresInput } from '../../utils/litres';
import { FillPassCard } from './FillPassCard';
import { Keypad } from './Keypad';
import { DisplayHint, LitresDisplay, MAX_DISPLAY_FONT_SCALE } from './KeypadDisplay';
import { describeVehicle } from './redemptionText';

/** What the fill leaves on the pass, if the server has given its balance, and "Use all". */
function BalanceHint({ pass: { balanceDecilitres, availableDecilitres }, decilitres, onUseAll }) {
  const { t } = useTranslation('attendant');
  const remainder = balanceDecilitres - decilitres;
  const isCredited = remainder > 0 && remainder < MIN_DECILITRES;

  return (
    <>
      {balanceDecilitres !== undefined && decilitres > 0 && (
        <DisplayHint>
          {t(isCredited ? 'record.credited' : 'record.left', { litres: formatLitres(remainder) })} ·
        </DisplayHint>
      )}
      <TextLink
        label={t('record.useAll', { litres: formatLitres(availableDecilitres) })}
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        onPress={onUseAll}
      />
    </>
  );
}

export function LitresStep({ fill, entry, error, onChangeText, onBack, onConfirm }) {
  const { t } = useTranslation('attendant');
  const { pass } = fill;
  const isChecking = fill.status === 'checking';
  const confirmKey = pass.requiresOdometer ? 'record.continue' : 'record.confirm';
  const confirmLabel = t(confirmKey, { litres: formatLitres(entry.decilitres) });

  return (
    <Screen
      frame="plain"
      overline={describeVehicle(t, pass)}
      title={t('record.title')}
      back="close"
      onBack={onBack}
      footer={
        <>
          <Keypad onKeyPress={(key) => onChangeText((text) => applyLitresKey(text, key))} />
          <Button
            label={entry.problem === 'empty' ? t('record.confirmEmpty') : confirmLabel}
            disabled={isChecking || Boolean(entry.problem)}
            onPress={onConfirm}
          />
        </>
      }
    >
      <FillPassCard pass={pass} isChecking={isChecking} />
      <LitresDisplay entry={entry} limit={pass} error={error}>
        {!isChecking && (
          <BalanceHint
            pass={pass}
            decilitres={entry.decilitres}
            onUseAll={() => onChangeText(toLitresInput(pass.availableDecilitres))}
          />
        )}
      </LitresDisplay>
    </Screen>
  );
}
