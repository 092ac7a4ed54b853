import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, BottomSheet, Button, ListRow, Text } from '../../components';
import { useOpenTab } from '../../navigation/useOpenTab';
import { formatLitres, toDecilitres } from '../../utils/litres';

/** Explains the litres that offline fills took beyond the user's passes. `debts` comes from GET /me. */
export function DebtNotice({ debts }) {
  const { t } = useTranslation('passes');
  const openTab = useOpenTab();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const totalDecilitres = debts.reduce((total, debt) => total + toDecilitres(debt.litres), 0);

  function buyFuel() {
    setIsSheetVisible(false);
    openTab('Buy', { grade: debts[0].grade });
  }

  return (
    <>
      <Banner
        title={t('debt.bannerTitle', { litres: formatLitres(totalDecilitres) })}
        message={t('debt.bannerMessage')}
        actionLabel={t('debt.explain')}
        onAction={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        title={t('debt.title')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        footer={<Button label={t('actions.buyFuel')} requiresConnection onPress={buyFuel} />}
      >
        <Text color="textSecondary">{t('debt.cause')}</Text>
        {debts.map(({ grade, litres }) => (
          <ListRow
            key={grade}
            icon="water-outline"
            tone="warning"
            title={t(`grades.${grade}`)}
            value={formatLitres(toDecilitres(litres))}
          />
        ))}
        <Text color="textSecondary">{t('debt.recovery')}</Text>
      </BottomSheet>
    </>
  );
}
