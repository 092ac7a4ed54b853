import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  DetailRows,
  EmptyState,
  ListCard,
  ListRow,
  OfflineBanner,
  QueryState,
  Screen,
  SectionHeader,
  StaleDataBanner,
  Text,
} from '../../components';
import { useDevice } from '../../device/DeviceContext';
import { useGetBankTransferQuery } from '../../services/Purchases/purchasesApi';
import { formatDate } from '../../utils/dates';
import { formatAmount } from '../../utils/money';

const ACCOUNT_FIELDS = ['bankName', 'accountName', 'accountNumber', 'branch', 'swiftCode'];

function listAccountRows(account, t) {
  return ACCOUNT_FIELDS.filter((name) => account[name]).map((name) => ({
    label: t(`deposit.fields.${name}`),
    value: account[name],
  }));
}

function TransferDetails({ account, reference, recentDeposits }) {
  const { t } = useTranslation('purchases');

  return (
    <>
      <OfflineBanner />
      <Text color="textSecondary">{t('deposit.message')}</Text>
      <Card className="items-center gap-1">
        <Text variant="secondary" color="textSecondary">
          {t('deposit.reference')}
        </Text>
        <Text variant="display" selectable className="text-center">
          {reference}
        </Text>
        <Text variant="secondary" color="textSecondary" className="text-center">
          {t('deposit.referenceHint')}
        </Text>
      </Card>
      <DetailRows rows={listAccountRows(account, t)} />
      {recentDeposits.length > 0 && (
        <>
          <SectionHeader title={t('deposit.recent')} />
          <ListCard>
            {recentDeposits.map(({ id, amount, bankReference, createdAt }) => (
              <ListRow
                key={id}
                icon="business-outline"
                title={formatDate(createdAt)}
                subtitle={bankReference}
                value={`+${formatAmount(amount)}`}
                valueColor="accent"
              />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}

export function AddCreditScreen({ navigation }) {
  const { t } = useTranslation('purchases');
  const { sharing } = useDevice();
  const query = useGetBankTransferQuery();
  const { account, reference } = query.data ?? {};

  function shareDetails() {
    const referenceRow = { label: t('details.reference'), value: reference };
    const rows = [...listAccountRows(account, t), referenceRow];
    return sharing.shareText(rows.map(({ label, value }) => `${label}: ${value}`).join('\n'));
  }

  return (
    <Screen
      title={t('deposit.title')}
      onRefresh={query.refetch}
      footer={
        account && <Button label={t('deposit.share')} icon="share-outline" onPress={shareDetails} />
      }
    >
      <StaleDataBanner query={query} />
      <QueryState query={query}>
        {(details) =>
          account ? (
            <TransferDetails {...details} />
          ) : (
            <EmptyState
              icon="business-outline"
              title={t('deposit.unavailable.title')}
              message={t('deposit.unavailable.message')}
            >
              <Button
                label={t('failure.contactUs')}
                variant="secondary"
                onPress={() => navigation.navigate('Help')}
              />
            </EmptyState>
          )
        }
      </QueryState>
    </Screen>
  );
}
