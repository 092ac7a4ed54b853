import { useTranslation } from 'react-i18next';

import { BottomSheet, ChipGroup, Text } from '../../components';
import { FILL_LIMITS } from '../../features/PassCodes/shortCodeFormat';
import { formatLitres } from '../../utils/litres';

/** Offers the limits below the pass's `remainingDecilitres`. A `limit` of null is no limit. */
export function FillLimitSheet({ limit, remainingDecilitres, isVisible, onChange, onClose }) {
  const { t } = useTranslation('passCodes');
  const options = FILL_LIMITS.filter((value) => value < remainingDecilitres).map((value) => ({
    value,
    label: t('limit.upTo', { litres: formatLitres(value) }),
  }));

  return (
    <BottomSheet title={t('limit.title')} isVisible={isVisible} onClose={onClose}>
      <Text color="textSecondary">{t('limit.message')}</Text>
      <ChipGroup
        label={t('limit.title')}
        options={[{ value: null, label: t('limit.none') }, ...options]}
        value={limit}
        hasTwoColumns
        onChange={onChange}
      />
    </BottomSheet>
  );
}
