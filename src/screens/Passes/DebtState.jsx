import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../components';
import { getFuelValues } from '../../features/Transfers/transferText';
import { useOpenTab } from '../../hooks/useOpenTab';

/** Replaces a form that `debt` blocks, and leads to buying its grade. */
export function DebtState({ debt }) {
  const { t } = useTranslation('passes');
  const openTab = useOpenTab();
  const values = getFuelValues(debt, t);

  return (
    <EmptyState
      icon="water-outline"
      tone="warning"
      title={t('debt.blockedTitle', values)}
      message={t('debt.blockedMessage', values)}
    >
      <Button
        label={t('actions.buyFuel')}
        requiresConnection
        onPress={() => openTab('Buy', { grade: debt.grade })}
      />
    </EmptyState>
  );
}
