import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import {
  Badge,
  Banner,
  Button,
  DetailRows,
  IconCircle,
  OfflineBanner,
  PassCard,
  QueryState,
  Screen,
  Skeleton,
  StaleDataBanner,
  Text,
} from '../../components';
import { describeReceipt } from '../../features/Activity/receiptText';
import { useShareReceipt } from '../../features/Activity/useShareReceipt';
import { usePass } from '../../features/Passes/usePass';
import { selectListedEntry, useGetActivityEntryQuery } from '../../services/Activity/activityApi';
import { ReceiptSupport } from '../Support/ReceiptSupport';
import { NewFillHeader } from './NewFillHeader';
import { SavingCard } from './SavingCard';

// A new fill's header and pass card show these, and its PDF has the number.
const NEW_FILL_OMITTED_ROWS = ['station', 'fuel', 'balance', 'passLabel', 'date', 'number'];

function ReceiptHeading({ receipt }) {
  return (
    <View className="items-center gap-1 pb-2 pt-2">
      <IconCircle name={receipt.icon} tone={receipt.tone} size={64} />
      {receipt.quantity && <Text variant="quantity">{receipt.quantity}</Text>}
      <Text role="heading" variant="section" className="text-center">
        {receipt.title}
      </Text>
      {receipt.status && <Badge label={receipt.status} tone="neutral" className="mt-1" />}
    </View>
  );
}

function RemainingPass({ passId, remainingLitres }) {
  const { t } = useTranslation('activity');
  const { data: pass } = usePass(passId);

  return (
    pass && <PassCard pass={{ ...pass, remainingLitres }} statusLabel={t('receipt.rows.balance')} />
  );
}

function ReceiptBody({ entry, isNewFill }) {
  const { t } = useTranslation('activity');
  const receipt = describeReceipt(entry, t);
  const savingCard = receipt.saving && <SavingCard saving={receipt.saving} />;
  const rows = receipt.rows.filter(({ name, value }) =>
    isNewFill ? !NEW_FILL_OMITTED_ROWS.includes(name) : value !== receipt.title,
  );

  return (
    <>
      {isNewFill ? (
        <>
          <NewFillHeader entry={entry}>{savingCard}</NewFillHeader>
          <RemainingPass {...entry.details} />
        </>
      ) : (
        <>
          <ReceiptHeading receipt={receipt} />
          {savingCard}
        </>
      )}
      {Boolean(receipt.explanation) && (
        <Banner
          tone={receipt.tone === 'warning' ? 'warning' : 'neutral'}
          message={receipt.explanation}
        />
      )}
      <DetailRows rows={rows} />
      <ReceiptSupport entry={entry} />
    </>
  );
}

/** Opens by `{activityId}` or `{refId, type}`. `isNewRedemption` presents a fill as a success. */
export function ReceiptScreen({ route }) {
  const { isNewRedemption, ...entryKey } = route.params;
  const { t } = useTranslation('activity');
  const shareReceipt = useShareReceipt();
  const query = useGetActivityEntryQuery(entryKey);
  const listedEntry = useSelector((state) => selectListedEntry(state, entryKey));
  const entry = query.currentData ?? listedEntry;
  const entryQuery = { ...query, data: entry };
  const isNewFill = Boolean(isNewRedemption && entry && !entry.isReversed);

  return (
    <Screen
      title={isNewFill ? undefined : t('receipt.title')}
      footer={
        entry && (
          <Button
            label={t('receipt.share')}
            icon="share-outline"
            variant={isNewFill ? 'secondary' : 'primary'}
            onPress={() => shareReceipt(entry)}
          />
        )
      }
    >
      {entry && !isNewFill && (
        <>
          <OfflineBanner />
          <StaleDataBanner query={entryQuery} />
        </>
      )}
      <QueryState query={entryQuery} skeleton={<Skeleton count={2} height={180} />}>
        {() => <ReceiptBody entry={entry} isNewFill={isNewFill} />}
      </QueryState>
    </Screen>
  );
}
