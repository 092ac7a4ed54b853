import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, ErrorBanner, Text } from '../../components';
import { useDevice } from '../../device/DeviceContext';
import { planMerge } from '../../features/Passes/mergeOffer';
import { useUsablePasses } from '../../features/Passes/useUsablePasses';
import { useServerTime } from '../../hooks/useServerTime';
import { useMergePassesMutation } from '../../services/Transfers/transfersApi';
import { formatDate } from '../../utils/dates';
import { formatLitres } from '../../utils/litres';
import { preventLineBreaks } from '../../utils/text';

/** Offers to merge a pass with the others of its grade, if any. `onMerged` gets the new pass. */
export function MergeOffer({ passId, onMerged }) {
  const { t } = useTranslation('passes');
  const { haptics } = useDevice();
  const now = useServerTime();
  const { data: usablePasses = [] } = useUsablePasses();
  const [mergePasses, { error }] = useMergePassesMutation();
  const plan = planMerge(usablePasses, passId, now);

  if (!plan) {
    return null;
  }
  const values = {
    passCount: plan.passIds.length,
    grade: t(`grades.${plan.grade}`),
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

  return (
    <Card className="gap-3">
      <View>
        <Text variant="bodyBold">{t('mergeOffer.title', values)}</Text>
        <Text variant="secondary" color="textSecondary">
          {t(
            plan.shortenedDecilitres > 0 ? 'mergeOffer.shorterExpiry' : 'mergeOffer.expiry',
            values,
          )}
        </Text>
      </View>
      <ErrorBanner error={error} />
      <Button
        label={t('mergeOffer.confirm', values)}
        icon="git-merge-outline"
        variant="secondary"
        requiresConnection
        onPress={confirmMerge}
      />
    </Card>
  );
}
