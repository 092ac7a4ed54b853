import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  DetailRows,
  ErrorBanner,
  ListCard,
  ListRow,
  Screen,
  Text,
  TextField,
} from '../../components';
import { DELIVERY_ICONS } from '../../features/Fleets/delivery';
import { useUsablePasses } from '../../features/Passes/useUsablePasses';
import { getClaimDeadline } from '../../features/Transfers/deadline';
import { useServerTime } from '../../hooks/useServerTime';
import { useGetMeQuery, useUpdateMeMutation } from '../../services/Auth/authApi';
import { formatDateTime } from '../../utils/dates';
import { getErrorText } from '../../utils/errorText';
import { formatLitres, toDecilitres } from '../../utils/litres';
import { MAX_NAME_LENGTH } from '../../utils/names';
import { formatPhone } from '../../utils/phone';
import { describeDelivery, RecipientRow } from '../Fleets/RecipientRow';
import { StalePassesBanner } from '../Passes/StalePassesBanner';
import { TransferCard } from './TransferCard';

function RecipientCard({ recipient, onChangeDelivery }) {
  const { t } = useTranslation('transfers');
  const { name, phone, deliveryMethod } = recipient;
  const changeProps = {
    onPress: onChangeDelivery,
    trailing: (
      <Text variant="bodyBold" color="accent">
        {t('send.change')}
      </Text>
    ),
  };

  function renderRow() {
    if (!phone) {
      return <ListRow icon="logo-whatsapp" title={t('labels.anyoneWithLink')} />;
    }
    return name ? (
      <RecipientRow
        recipient={recipient}
        subtitle={describeDelivery(recipient, t)}
        {...changeProps}
      />
    ) : (
      <ListRow
        icon={DELIVERY_ICONS[deliveryMethod]}
        title={formatPhone(phone)}
        subtitle={t(`fleets:delivery.${deliveryMethod}.label`)}
        {...changeProps}
      />
    );
  }

  return <ListCard>{renderRow()}</ListCard>;
}

function getNoteKey(isCode, deadline) {
  if (isCode) {
    return 'send.codeNote';
  }
  return deadline.isPassExpiry ? 'send.passExpiryNote' : 'send.returnNote';
}

/** The confirmation. It first saves a display name, if the sender has none. */
export function ReviewStep({ pass, litres, recipient, error, onChangeDelivery, onConfirm }) {
  const { t } = useTranslation('transfers');
  const { data: user } = useGetMeQuery();
  const [updateMe] = useUpdateMeMutation();
  const [name, setName] = useState('');
  const [nameError, setNameError] = useState(null);
  const needsName = user?.displayName === '';
  const decilitres = toDecilitres(litres);
  // `pass` is a copy from the first step, and a fill can since have lowered its balance.
  const currentPass = useUsablePasses().data?.find(({ id }) => id === pass.id);
  const keptDecilitres = toDecilitres(currentPass?.remainingLitres ?? '0') - decilitres;
  const deadline = getClaimDeadline(pass.expiresAt, useServerTime());
  const isCode = recipient.deliveryMethod === 'code';

  async function saveName() {
    if (!name.trim()) {
      setNameError(t('send.nameRequired'));
      return false;
    }
    setNameError(null);
    const result = await updateMe({ displayName: name.trim() });
    setNameError(result.error ? getErrorText(result.error) : null);
    return !result.error;
  }

  async function confirmSend() {
    if (!needsName || (await saveName())) {
      await onConfirm();
    }
  }

  return (
    <Screen
      title={t('send.reviewTitle')}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={t('send.confirm', { litres: formatLitres(decilitres) })}
            icon={recipient.phone ? 'paper-plane-outline' : 'logo-whatsapp'}
            requiresConnection
            onPress={confirmSend}
          />
        </>
      }
    >
      <StalePassesBanner />
      {needsName && (
        <TextField
          label={t('send.name')}
          hint={t('send.nameHint')}
          error={nameError}
          value={name}
          maxLength={MAX_NAME_LENGTH}
          autoComplete="name"
          autoCapitalize="words"
          onChangeText={(text) => {
            setName(text);
            setNameError(null);
          }}
        />
      )}
      <TransferCard
        transfer={{ grade: pass.grade, litres, passExpiresAt: pass.expiresAt }}
        statusLabel={t('send.toSend')}
      />
      <RecipientCard recipient={recipient} onChangeDelivery={onChangeDelivery} />
      <DetailRows
        rows={[
          user?.displayName && { label: t('send.from'), value: user.displayName },
          !isCode && { label: t('labels.claimBy'), value: formatDateTime(deadline.time) },
          keptDecilitres >= 0 && { label: t('send.youKeep'), value: formatLitres(keptDecilitres) },
        ]}
      />
      {!recipient.phone && <Banner message={t('send.linkWarning')} />}
      <Text variant="secondary" color="textSecondary" className="text-center">
        {t(getNoteKey(isCode, deadline))}
      </Text>
    </Screen>
  );
}
