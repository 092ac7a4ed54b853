import { useTranslation } from 'react-i18next';

import { Button, ChipGroup, LitresCard, PassCard, Screen } from '../../components';
import { validateSendAmount } from '../../features/Transfers/portions';
import {
  formatLitres,
  MIN_DECILITRES,
  toDecilitres,
  toLitresInput,
  toLitresString,
} from '../../utils/litres';
import { StalePassesBanner } from '../Passes/StalePassesBanner';

const SUGGESTED_DECILITRES = [50, 100, 200];

function AmountChips({ totalDecilitres, selectedDecilitres, onSelect }) {
  const { t } = useTranslation('transfers');
  const parts = SUGGESTED_DECILITRES.filter((part) => part <= totalDecilitres - MIN_DECILITRES);

  return (
    <ChipGroup
      label={t('send.suggestions')}
      options={[
        ...parts.map((value) => ({ value, label: formatLitres(value) })),
        { value: totalDecilitres, label: t('send.all', { litres: formatLitres(totalDecilitres) }) },
      ]}
      value={selectedDecilitres}
      onChange={onSelect}
    />
  );
}

function describeRemainder(decilitres, t) {
  return decilitres === 0 ? t('send.whole') : t('send.keep', { litres: formatLitres(decilitres) });
}

/** `onContinue` gets the litres as the API takes them. */
export function AmountStep({ pass, text, onChangeText, onContinue }) {
  const { t } = useTranslation('transfers');
  const totalDecilitres = toDecilitres(pass.remainingLitres);
  const { decilitres, errorKey } = validateSendAmount(text, totalDecilitres);
  const isBlank = text.trim() === '';

  return (
    <Screen
      title={t('send.title')}
      footer={
        <Button
          label={t('continue')}
          requiresConnection
          disabled={Boolean(errorKey)}
          disabledReason={isBlank ? t('send.amountRequired') : undefined}
          onPress={() => onContinue(toLitresString(decilitres))}
        />
      }
    >
      <StalePassesBanner />
      <PassCard pass={pass} />
      <LitresCard
        label={t('send.litres')}
        value={text}
        error={!isBlank && errorKey && t(errorKey, { litres: formatLitres(totalDecilitres) })}
        hint={isBlank ? t('send.litres') : describeRemainder(totalDecilitres - decilitres, t)}
        onChangeText={onChangeText}
      >
        <AmountChips
          totalDecilitres={totalDecilitres}
          selectedDecilitres={decilitres}
          onSelect={(selected) => onChangeText(toLitresInput(selected))}
        />
      </LitresCard>
    </Screen>
  );
}
