import { useTranslation } from 'react-i18next';

import { Banner, DetailRows } from '../../components';
import { getOutcomeName, getOutcomeValues } from '../../features/Transfers/transferText';
import { formatDateTime } from '../../utils/dates';
import { formatLitres, toDecilitres } from '../../utils/litres';
import { formatPhone } from '../../utils/phone';

function StatusBanner({ transfer }) {
  const { t } = useTranslation('transfers');

  if (transfer.status !== 'pending') {
    return (
      <Banner
        tone={transfer.status === 'claimed' ? 'accent' : 'neutral'}
        message={t(`transfer.outcome.${getOutcomeName(transfer)}`, getOutcomeValues(transfer, t))}
      />
    );
  }
  if (transfer.channel === 'link') {
    return <Banner message={t('send.linkWarning')} />;
  }
  const expiresWithPass = transfer.expiresAt === transfer.passExpiresAt;
  return (
    <Banner
      tone="neutral"
      message={t(expiresWithPass ? 'send.passExpiryNote' : 'transfer.numberNote')}
    />
  );
}

/** Where a transfer stands, for its sender. */
export function TransferDetails({ transfer }) {
  const { t } = useTranslation('transfers');
  const { status, toName, toPhone, createdAt, expiresAt, closedAt } = transfer;
  const debtDecilitres = toDecilitres(transfer.debtLitres);

  return (
    <>
      <StatusBanner transfer={transfer} />
      <DetailRows
        rows={[
          toPhone && { label: t('labels.to'), value: toName || formatPhone(toPhone) },
          toPhone && toName && { label: t('send.number'), value: formatPhone(toPhone) },
          { label: t('labels.sent'), value: formatDateTime(createdAt) },
          {
            label: t(status === 'pending' ? 'labels.claimBy' : `status.${status}`),
            value: formatDateTime(closedAt ?? expiresAt),
          },
          debtDecilitres > 0 && {
            label: t('labels.paidDebt'),
            value: formatLitres(debtDecilitres),
          },
        ]}
      />
    </>
  );
}
