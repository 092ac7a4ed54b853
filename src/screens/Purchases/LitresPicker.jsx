import { useTranslation } from 'react-i18next';

import { ChipGroup, IconButton, LitresCard } from '../../components';
import { MAX_LITRES, MIN_LITRES } from '../../features/Purchases/order';
import { formatLitres, parseLitres } from '../../utils/litres';

const PRESET_LITRES = [10, 20, 40, 60];

export function LitresPicker({ text, errorKey, onChange }) {
  const { t } = useTranslation('purchases');
  const litres = (parseLitres(text).decilitres ?? 0) / 10;
  const setLitres = (value) => onChange(String(Math.min(Math.max(value, MIN_LITRES), MAX_LITRES)));

  return (
    <LitresCard
      label={t('buy.litresLabel')}
      inputMode="numeric"
      value={text}
      error={errorKey && t(errorKey, { min: MIN_LITRES, max: MAX_LITRES })}
      onChangeText={onChange}
      leading={
        <IconButton
          icon="remove"
          variant="accent"
          label={t('buy.decrease')}
          disabled={litres <= MIN_LITRES}
          onPress={() => setLitres(Math.ceil(litres) - 1)}
        />
      }
      trailing={
        <IconButton
          icon="add"
          variant="accent"
          label={t('buy.increase')}
          disabled={litres >= MAX_LITRES}
          onPress={() => setLitres(Math.floor(litres) + 1)}
        />
      }
    >
      <ChipGroup
        label={t('buy.presetsLabel')}
        options={PRESET_LITRES.map((value) => ({ value, label: formatLitres(value * 10) }))}
        value={litres}
        onChange={setLitres}
      />
    </LitresCard>
  );
}
