import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../components';
import { useOpenTab } from '../../hooks/useOpenTab';

export function NoActivity({ isFiltered, onReset }) {
  const { t } = useTranslation('activity');
  const openTab = useOpenTab();

  return isFiltered ? (
    <EmptyState icon="funnel-outline" title={t('noMatch.title')} message={t('noMatch.message')}>
      <Button label={t('noMatch.action')} variant="secondary" onPress={onReset} />
    </EmptyState>
  ) : (
    <EmptyState icon="receipt-outline" title={t('empty.title')} message={t('empty.message')}>
      <Button label={t('empty.action')} requiresConnection onPress={() => openTab('Buy')} />
    </EmptyState>
  );
}
