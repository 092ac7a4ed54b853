import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '../../components';
import { canOpenCase, CASE_APPEARANCES } from '../../features/Support/cases';
import { useGetLatestCaseQuery } from '../../services/Support/supportApi';

/** A receipt's latest report, and a way to make one unless that is still unanswered. */
export function ReceiptSupport({ entry }) {
  const { t } = useTranslation('support');
  const navigation = useNavigation();
  const { currentData: latestCase } = useGetLatestCaseQuery(entry.refId);

  return (
    <ListCard>
      {latestCase && (
        <ListRow
          {...CASE_APPEARANCES[latestCase.status]}
          title={t('case.title')}
          subtitle={t(`case.statuses.${latestCase.status}`)}
          control="chevron"
          onPress={() => navigation.navigate('Case', { caseId: latestCase.id })}
        />
      )}
      {canOpenCase(latestCase) && (
        <ListRow
          icon="flag-outline"
          tone="neutral"
          title={t('report.title')}
          control="chevron"
          onPress={() => navigation.navigate('ReportProblem', { entry })}
        />
      )}
    </ListCard>
  );
}
