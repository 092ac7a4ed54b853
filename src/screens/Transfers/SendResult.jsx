import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, ListCard } from '../../components';
import { getFuelValues } from '../../features/Transfers/transferText';
import { useShareTransfer } from '../../features/Transfers/useShareTransfer';
import { useGetBatchQuery } from '../../services/Fleets/fleetsApi';
import { useGetTransferQuery } from '../../services/Transfers/transfersApi';
import { formatPhone } from '../../utils/phone';
import { preventLineBreaks } from '../../utils/text';
import { describeDelivery, RecipientRow } from '../Fleets/RecipientRow';
import { ResultScreen } from './ResultScreen';
import { TransferCard } from './TransferCard';
import { TransferDetails } from './TransferDetails';

/** The success screen of a send. It follows the transfer, so a claim shows at once. */
export function SendResult({ sentTransfer }) {
  const { t } = useTranslation('transfers');
  const shareTransfer = useShareTransfer();
  const { data: transfer = sentTransfer } = useGetTransferQuery(sentTransfer.claimToken);
  const { toPhone } = sentTransfer;
  const isPending = transfer.status === 'pending';
  const message = toPhone
    ? t('send.sentMessage', { name: preventLineBreaks(formatPhone(toPhone)) })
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
      <TransferDetails transfer={transfer} />
    </ResultScreen>
  );
}

/** The success screen of a send to a saved person, which is a `batch` of one from `pass`. */
export function SavedPersonResult({ batch, pass, recipient }) {
  const { t } = useTranslation('transfers');
  const navigation = useNavigation();
  const isCode = batch.kind === 'driver_pass';
  const { data: detail } = useGetBatchQuery(batch.id, { skip: isCode });
  const token = detail?.outcomes[0].claimToken;
  const { data: transfer } = useGetTransferQuery(token, { skip: !token });
  const { name } = recipient;

  function openProgress() {
    if (isCode) {
      navigation.replace('Driver', { recipientId: recipient.id });
    } else {
      navigation.replace('Transfer', { token });
    }
  }

  if (transfer && transfer.status !== 'pending') {
    return <SendResult sentTransfer={transfer} />;
  }
  return (
    <ResultScreen
      title={t('send.sentTitle', getFuelValues(batch, t))}
      message={t(isCode ? 'send.codeMessage' : 'send.sentMessage', { name })}
      card={
        <TransferCard
          transfer={{ ...batch, passExpiresAt: pass.expiresAt }}
          statusLabel={t('labels.sent')}
        />
      }
    >
      <ListCard>
        <RecipientRow
          recipient={recipient}
          subtitle={describeDelivery(recipient, t)}
          control="chevron"
          disabled={!isCode && !token}
          onPress={openProgress}
        />
      </ListCard>
      <Banner tone="neutral" message={t(isCode ? 'send.codeNext' : 'send.claimNext', { name })} />
    </ResultScreen>
  );
}
