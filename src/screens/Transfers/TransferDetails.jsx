import { useTranslation } from 'react-i18next';

import { Banner, DetailRows } from '../../components';
import { getOutcomeValues } from '../../features/Transfers/transferText';
import { formatDateTime } from '../../utils/dates';
import { formatPhone } from '../../utils/phone';

function StatusBanner({ transfer }) {
  const { t } = useTranslation('transfers');

  if (transfer.status !== 'pending') {
    return (
      <Banner
        tone={transfer.status === 'claimed' ? 'accent' : 'neutral'}
        message={t(`transfer.outcome.${transfer.status}`, getOutcomeValues(transfer, t))}
      />
    );
  }
  return transfer.channel === 'link' ? (
    <Banner message={t('send.linkWarning')} />
  ) : (
    <Banner tone="neutral" message={t('transfer.numberNote')} />
  );
}

/** Where a transfer stands, for its sender. `contactName` is the sender's name for the recipient. */
export function TransferDetails({ transfer, contactName }) {
  const { t } = useTranslation('transfers');
  const { status, toPhone, createdAt, expiresAt, closedAt } = transfer;

  return (
    <>
      <StatusBanner transfer={transfer} />
      <DetailRows
        rows={[
          toPhone && { label: t('labels.to'), value: contactName || formatPhone(toPhone) },
          contactName && { label: t('send.number'), value: formatPhone(toPhone) },
          { label: t('labels.sent'), value: formatDateTime(createdAt) },
          {
            label: t(status === 'pending' ? 'labels.claimBy' : `status.${status}`),
            value: formatDateTime(closedAt ?? expiresAt),
          },
        ]}
      />
    </>
  );
}
