import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  Button,
  ConfirmDialog,
  DetailRows,
  ErrorBanner,
  IconCircle,
  OfflineBanner,
  Screen,
  StaleDataBanner,
  Text,
  TextLink,
} from '../../components';
import { getDebtValues, getOfferValues } from '../../features/Transfers/transferText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatDateTime } from '../../utils/dates';
import { TransferCard } from './TransferCard';

/**
 * `query` fetched `transfer`, and `claim` is the claim mutation's result.
 * Signed out, both answers call `onSignIn` instead.
 */
export function ClaimOffer({
  transfer,
  query,
  claim,
  declineError,
  onAccept,
  onDecline,
  onSignIn,
}) {
  const { t } = useTranslation('transfers');
  const [isDeclining, setIsDeclining] = useState(false);
  const isOnline = useIsOnline();
  const values = getOfferValues(transfer, t);
  const { debt } = getDebtValues(transfer);
  const needsSignIn = transfer.viewerRole === 'anonymous';
  const digits = needsSignIn && transfer.toPhoneEnding;

  return (
    <Screen
      title={t('claim.title')}
      back="close"
      footer={
        <>
          <ErrorBanner error={claim.error} />
          <Button
            label={t('claim.accept')}
            requiresConnection
            isLoading={claim.isLoading}
            onPress={needsSignIn ? () => onSignIn({ hasAccepted: true }) : onAccept}
          />
          <TextLink
            label={t('claim.decline')}
            color="text"
            disabled={claim.isLoading || !isOnline}
            className="-my-1 justify-center"
            onPress={() => (needsSignIn ? onSignIn({ hasAccepted: false }) : setIsDeclining(true))}
          />
        </>
      }
    >
      <OfflineBanner />
      <StaleDataBanner query={query} />
      <View className="flex-row items-center gap-3 py-1">
        <IconCircle name="gift-outline" size={56} />
        <View className="flex-1">
          <Text role="heading" variant="heading">
            {t('claim.offerTitle', values)}
          </Text>
          {!debt && (
            <Text variant="secondary" color="textSecondary">
              {t('claim.offerMessage')}
            </Text>
          )}
        </View>
      </View>
      {debt && <Banner message={t('claim.debtWarning', { debt })} />}
      <TransferCard transfer={transfer} statusLabel={t('claim.forYou')} />
      <DetailRows
        rows={[
          digits && { label: t('claim.forNumber'), value: t('claim.numberEnding', { digits }) },
          { label: t('labels.sent'), value: formatDateTime(transfer.createdAt) },
          { label: t('labels.claimBy'), value: formatDateTime(transfer.expiresAt) },
        ]}
      />
      {needsSignIn && (
        <Text variant="secondary" color="textSecondary" className="text-center">
          {t('claim.signInNote')}
        </Text>
      )}
      <ConfirmDialog
        isVisible={isDeclining}
        icon="arrow-undo-outline"
        title={t('claim.declineTitle')}
        message={t('claim.declineMessage', values)}
        confirmLabel={t('claim.declineConfirm')}
        cancelLabel={t('claim.declineDismiss')}
        isDestructive
        requiresConnection
        error={declineError}
        onConfirm={onDecline}
        onCancel={() => setIsDeclining(false)}
      />
    </Screen>
  );
}
