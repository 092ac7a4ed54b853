import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useDevice } from '../../device/DeviceContext';
import { planMerge } from '../../features/Passes/mergeOffer';
import { useUsablePasses } from '../../features/Passes/useUsablePasses';
import { useHasUnansweredAction } from '../../hooks/useHasUnansweredAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServerTime } from '../../hooks/useServerTime';
import { useGetMeQuery } from '../../services/Auth/authApi';
import { useMergePassesMutation } from '../../services/Transfers/transfersApi';
import { formatDate } from '../../utils/dates';
import { getErrorText } from '../../utils/errorText';
import { formatLitres } from '../../utils/litres';
import { preventLineBreaks } from '../../utils/text';

/** Offers to merge a pass with the others of its grade, if any. `onMerged` gets the new pass. */
export function MergeOffer({ passId, onMerged }) {
  const { t } = useTranslation('passes');
  const { haptics } = useDevice();
  const isOnline = useIsOnline();
  const isUnanswered = useHasUnansweredAction();
  const now = useServerTime();
  const { data: usablePasses = [] } = useUsablePasses();
  const hasDebt = useGetMeQuery().data?.debts.length > 0;
  const [mergePasses, { error }] = useMergePassesMutation();
  const plan = planMerge(usablePasses, passId, now);

  if (!plan || hasDebt || !isOnline || isUnanswered) {
    return null;
  }
  const values = {
    passCount: plan.passIds.length,
    litres: formatLitres(plan.decilitres),
    shortenedLitres: formatLitres(plan.shortenedDecilitres),
    date: preventLineBreaks(formatDate(plan.expiresAt)),
  };

  async function confirmMerge() {
    const { data: mergedPass } = await mergePasses(plan.passIds);
    if (mergedPass) {
      haptics.notifySuccess();
      onMerged(mergedPass);
    }
  }

  const expiryKey = plan.shortenedDecilitres > 0 ? 'mergeOffer.shorterExpiry' : 'mergeOffer.expiry';
  const terms = [t(expiryKey, values), plan.hasRefundablePass && t('mergeOffer.endsRefund')];

  return (
    <Banner
      tone={error ? 'danger' : 'accent'}
      icon="git-merge-outline"
      title={t('mergeOffer.title', values)}
      message={error ? getErrorText(error) : terms.filter(Boolean).join(' ')}
      actionLabel={t('actions.merge')}
      onAction={confirmMerge}
    />
  );
}
