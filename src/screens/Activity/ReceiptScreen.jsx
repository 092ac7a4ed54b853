import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import {
  Badge,
  Banner,
  Button,
  DetailRows,
  IconCircle,
  QueryState,
  Screen,
  Skeleton,
  SuccessHeader,
  Text,
} from '../../components';
import { describeReceipt } from '../../features/Activity/entryText';
import { useShareReceipt } from '../../features/Activity/useShareReceipt';
import { useGoBack } from '../../hooks/useGoBack';
import { selectListedEntry, useGetActivityEntryQuery } from '../../services/Activity/activityApi';

function ReceiptHeading({ receipt }) {
  return (
    <View className="items-center gap-1 pb-2 pt-2">
      <IconCircle name={receipt.icon} tone={receipt.tone} size={64} />
      <Text variant="quantity">{receipt.quantity}</Text>
      <Text role="heading" variant="section" className="text-center">
        {receipt.title}
      </Text>
      {receipt.status && <Badge label={receipt.status} tone="neutral" className="mt-1" />}
    </View>
  );
}

function ReceiptBody({ entry, isSuccess }) {
  const { t } = useTranslation('activity');
  const receipt = describeReceipt(entry, t);
  const explanation = Boolean(receipt.explanation) && (
    <Banner
      tone={receipt.tone === 'warning' ? 'warning' : 'neutral'}
      message={receipt.explanation}
    />
  );

  return isSuccess ? (
    <>
      <SuccessHeader title={t('receipt.filled', { litres: receipt.quantity })}>
        <DetailRows rows={receipt.rows} />
      </SuccessHeader>
      {explanation}
    </>
  ) : (
    <>
      <ReceiptHeading receipt={receipt} />
      {explanation}
      <DetailRows rows={receipt.rows} />
    </>
  );
}

/** Opens by `{activityId}` or `{refId, type}`. `isNewRedemption` presents a fill as a success. */
export function ReceiptScreen({ route }) {
  const { isNewRedemption, ...entryKey } = route.params;
  const { t } = useTranslation('activity');
  const goBack = useGoBack();
  const shareReceipt = useShareReceipt();
  const query = useGetActivityEntryQuery(entryKey);
  const listedEntry = useSelector((state) => selectListedEntry(state, entryKey));
  const entry = query.currentData ?? listedEntry;
  const isSuccess = Boolean(isNewRedemption && entry && !entry.isReversed);

  return (
    <Screen
      title={isSuccess ? undefined : t('receipt.title')}
      footer={
        entry && (
          <>
            {isSuccess && <Button label={t('actions.done')} onPress={goBack} />}
            <Button
              label={t('receipt.share')}
              icon="share-outline"
              variant={isSuccess ? 'secondary' : 'primary'}
              onPress={() => shareReceipt(entry)}
            />
          </>
        )
      }
    >
      <QueryState query={{ ...query, data: entry }} skeleton={<Skeleton count={2} height={180} />}>
        {() => <ReceiptBody entry={entry} isSuccess={isSuccess} />}
      </QueryState>
    </Screen>
  );
}
