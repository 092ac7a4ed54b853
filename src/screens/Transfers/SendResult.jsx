import { useTranslation } from 'react-i18next';

import { getFuelValues } from '../../features/Transfers/transferText';
import { useShareTransfer } from '../../features/Transfers/useShareTransfer';
import { useGetTransferQuery } from '../../services/Transfers/transfersApi';
import { formatPhone } from '../../utils/phone';
import { preventLineBreaks } from '../../utils/text';
import { ResultScreen } from './ResultScreen';
import { TransferCard } from './TransferCard';
import { TransferDetails } from './TransferDetails';

/** The success screen of a send. It follows the transfer, so a claim shows at once. */
export function SendResult({ sentTransfer, contactName }) {
  const { t } = useTranslation('transfers');
  const shareTransfer = useShareTransfer();
  const { data: transfer = sentTransfer } = useGetTransferQuery(sentTransfer.claimToken);
  const { toPhone } = sentTransfer;
  const isPending = transfer.status === 'pending';
  const message = toPhone
    ? t('send.sentMessage', { phone: preventLineBreaks(formatPhone(toPhone)) })
    : t('send.linkMessage');

  return (
    <ResultScreen
      title={
        toPhone || !isPending
          ? t('send.sentTitle', getFuelValues(transfer, t))
          : t('send.linkTitle')
      }
      message={isPending ? message : undefined}
      card={<TransferCard transfer={transfer} statusLabel={t(`status.${transfer.status}`)} />}
      action={
        isPending &&
        !toPhone && {
          label: t('transfer.shareLink'),
          icon: 'share-outline',
          onPress: () => shareTransfer(transfer),
        }
      }
    >
      <TransferDetails transfer={transfer} contactName={contactName} />
    </ResultScreen>
  );
}
