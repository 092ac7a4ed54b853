import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PASS_CARD_HEIGHT, PassCard, QueryState, Screen, Skeleton } from '../../components';
import { listMergeablePasses } from '../../features/Transfers/merging';
import { useUsablePasses } from '../../features/Passes/useUsablePasses';
import { useGetMeQuery } from '../../services/Auth/authApi';
import { useMergePassesMutation } from '../../services/Transfers/transfersApi';
import { DebtState } from '../Passes/DebtState';
import { UnavailableState } from './ActivePassGuard';
import { MergeForm } from './MergeForm';
import { ResultScreen } from './ResultScreen';

export function MergeScreen({ navigation, route }) {
  const passId = route.params?.passId;
  const { t } = useTranslation('transfers');
  const passesQuery = useUsablePasses();
  const debt = useGetMeQuery().data?.debts[0];
  const [mergePasses, { data: mergedPass, error, isLoading }] = useMergePassesMutation();
  // While the merge awaits its answer, a refetch can already remove the chosen passes.
  const [submittedPasses, setSubmittedPasses] = useState([]);
  const passes = isLoading ? submittedPasses : listMergeablePasses(passesQuery.data ?? [], passId);

  function confirmMerge(passIds) {
    setSubmittedPasses(passes);
    return mergePasses(passIds);
  }

  if (mergedPass) {
    return (
      <ResultScreen
        title={t('merge.doneTitle')}
        message={t('merge.doneMessage', { passCount: mergedPass.parentIds.length })}
        card={<PassCard pass={mergedPass} />}
        action={{
          label: t('showCode'),
          icon: 'qr-code-outline',
          onPress: () => navigation.navigate('PassCode', { passId: mergedPass.id }),
        }}
      />
    );
  }
  if (debt) {
    return (
      <Screen title={t('merge.title')}>
        <DebtState debt={debt} />
      </Screen>
    );
  }
  if (passes.length > 0) {
    return (
      <MergeForm passes={passes} firstPassId={passId} error={error} onConfirm={confirmMerge} />
    );
  }
  return (
    <Screen title={t('merge.title')}>
      <QueryState query={passesQuery} skeleton={<Skeleton count={3} height={PASS_CARD_HEIGHT} />}>
        {() => (
          <UnavailableState
            icon="git-merge-outline"
            title={t('merge.emptyTitle')}
            message={t('merge.emptyMessage')}
          />
        )}
      </QueryState>
    </Screen>
  );
}
