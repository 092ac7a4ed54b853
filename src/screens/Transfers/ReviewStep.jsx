import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, DetailRows, ErrorBanner, Screen, Text, TextField } from '../../components';
import { useGetMeQuery, useUpdateMeMutation } from '../../services/Auth/authApi';
import { getErrorText } from '../../utils/errorText';
import { formatLitres, toDecilitres } from '../../utils/litres';
import { MAX_NAME_LENGTH } from '../../utils/names';
import { formatPhone } from '../../utils/phone';
import { TransferCard } from './TransferCard';

function listRecipientRows({ name, phone }, t) {
  if (!phone) {
    return [{ label: t('labels.to'), value: t('labels.anyoneWithLink') }];
  }
  return [
    name && { label: t('labels.to'), value: name },
    { label: t(name ? 'send.number' : 'labels.to'), value: formatPhone(phone) },
  ];
}

/** The confirmation. It first saves a display name, if the sender has none. */
export function ReviewStep({ pass, litres, recipient, error, onConfirm }) {
  const { t } = useTranslation('transfers');
  const { data: user } = useGetMeQuery();
  const [updateMe] = useUpdateMeMutation();
  const [name, setName] = useState('');
  const [nameError, setNameError] = useState(null);
  const needsName = user?.displayName === '';
  const decilitres = toDecilitres(litres);
  const keptLitres = formatLitres(toDecilitres(pass.remainingLitres) - decilitres);

  async function saveName() {
    if (!name.trim()) {
      setNameError(t('send.nameRequired'));
      return false;
    }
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
      <DetailRows
        rows={[
          ...listRecipientRows(recipient, t),
          user?.displayName && { label: t('send.from'), value: user.displayName },
          { label: t('send.youKeep'), value: keptLitres },
        ]}
      />
      {!recipient.phone && <Banner message={t('send.linkWarning')} />}
      <Text variant="secondary" color="textSecondary" className="text-center">
        {t('send.returnNote')}
      </Text>
    </Screen>
  );
}
