import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, BottomSheet, Button, ListRow, Text } from '../../components';
import { getFuelValues } from '../../features/Transfers/transferText';
import { useOpenTab } from '../../hooks/useOpenTab';
import { formatVolume } from '../../utils/litres';

/** Explains the litres that offline fills took beyond the user's passes. `debts` comes from GET /me. */
export function DebtNotice({ debts }) {
  const { t } = useTranslation('passes');
  const openTab = useOpenTab();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function buyFuel() {
    setIsSheetVisible(false);
    openTab('Buy', { grade: debts[0].grade });
  }

  return (
    <>
      {debts.map((debt) => (
        <Banner
          key={debt.grade}
          title={t('debt.bannerTitle', getFuelValues(debt, t))}
          message={t('debt.bannerMessage', getFuelValues(debt, t))}
          actionLabel={t('debt.explain')}
          onAction={() => setIsSheetVisible(true)}
        />
      ))}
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
            value={formatVolume(litres)}
          />
        ))}
        <Text color="textSecondary">{t('debt.recovery')}</Text>
      </BottomSheet>
    </>
  );
}
