import { useTranslation } from 'react-i18next';

import { useDownloadStatementMutation } from '../../services/Activity/activityApi';
import { MonthlyCsvSheet } from './MonthlyCsvSheet';

export function StatementSheet(props) {
  const { t } = useTranslation('activity');
  const [downloadStatement] = useDownloadStatementMutation();

  return (
    <MonthlyCsvSheet
      title={t('statement.title')}
      message={t('statement.message')}
      fileNamePrefix="zadza-statement"
      downloadCsv={downloadStatement}
      {...props}
    />
  );
}
