import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, Button, DetailRows, ErrorBanner, IconCircle, Text } from '../../components';
import { formatSessionName, formatSignInMethod } from '../../features/Profile/sessionText';
import { isRestrictionActive, useSecurityStatus } from '../../features/Profile/useSecurityStatus';
import { useServerTime } from '../../hooks/useServerTime';
import {
  useApproveSessionMutation,
  useRevokeSessionMutation,
} from '../../services/Profile/securityApi';
import { formatDateTime } from '../../utils/dates';
import { showToast } from '../../utils/toast';

function getMessageKey({ hasEnded, restrictedUntil }, now) {
  if (hasEnded) return 'alert.endedMessage';
  return isRestrictionActive(restrictedUntil, now) ? 'alert.restrictedMessage' : 'alert.message';
}

function SignInDetails({ session }) {
  const { t } = useTranslation('security');
  const now = useServerTime();
  const rows = [
    { label: t('alert.phone'), value: formatSessionName(session) },
    { label: t('alert.time'), value: formatDateTime(session.createdAt) },
    { label: t('alert.method'), value: formatSignInMethod(session) },
  ];

  return (
    <>
      <Text color="textSecondary">{t(getMessageKey(session, now))}</Text>
      <DetailRows isOutlined rows={rows} />
    </>
  );
}

function Advice({ session }) {
  const { t } = useTranslation('security');
  const messageKey = session.signInMethod === 'phone' ? 'alert.smsAdvice' : 'alert.methodAdvice';

  return (
    <View className="flex-row gap-3">
      <IconCircle name="warning-outline" tone="warning" />
      <View className="flex-1 gap-1">
        <Text variant="bodyBold">{t('alert.adviceTitle')}</Text>
        <Text color="textSecondary">{t(messageKey, { method: formatSignInMethod(session) })}</Text>
      </View>
    </View>
  );
}

/** Asks about another phone's sign-in. Mount it only while it is open. */
export function SignInAlertSheet({ session: initialSession, onClose }) {
  const { t } = useTranslation('security');
  const navigation = useNavigation();
  const { restriction, unreviewedSessions } = useSecurityStatus();
  const listedSession = unreviewedSessions.find(({ id }) => id === initialSession.id);
  const session = listedSession ?? initialSession;
  const [approveSession, { isLoading: isApproving }] = useApproveSessionMutation();
  const [revokeSession, { isLoading: isRevoking, isSuccess: isRevoked }] =
    useRevokeSessionMutation();
  const [error, setError] = useState(null);
  // The phone of a session that had ended may have signed in again, so that title names no phone.
  const [revokedTitleKey, setRevokedTitleKey] = useState(null);
  const isAnsweredElsewhere = !listedSession && !(isApproving || isRevoking || isRevoked);

  useEffect(() => {
    if (isAnsweredElsewhere) onClose();
  }, [isAnsweredElsewhere, onClose]);

  async function confirmSignIn() {
    setError(null);
    const result = await approveSession(session.id);
    setError(result.error);
    if (!result.error) {
      onClose();
      showToast({ title: t(session.hasEnded ? 'alert.endedApproved' : 'alert.approved') });
    }
  }

  async function denySignIn() {
    setError(null);
    setRevokedTitleKey(session.hasEnded ? 'alert.endedDeniedTitle' : 'alert.revokedTitle');
    setError((await revokeSession(session.id)).error);
  }

  function openFreeze() {
    onClose();
    navigation.navigate('Freeze');
  }

  const answerButtons = (
    <>
      <ErrorBanner error={error} />
      <Button
        label={t(session.hasEnded ? 'alert.deny' : 'alert.revoke')}
        variant="danger"
        requiresConnection
        onPress={denySignIn}
      />
      {!restriction && (
        <Button
          label={t('alert.approve')}
          variant="secondary"
          requiresConnection
          onPress={confirmSignIn}
        />
      )}
    </>
  );
  const followUpButtons = (
    <>
      <Button label={t('freeze.title')} variant="danger" onPress={openFreeze} />
      <Button label={t('actions.done')} variant="secondary" onPress={onClose} />
    </>
  );

  return (
    <BottomSheet
      isVisible
      title={t(isRevoked ? revokedTitleKey : 'alert.title')}
      footer={isRevoked ? followUpButtons : answerButtons}
      onClose={onClose}
    >
      {isRevoked ? <Advice session={session} /> : <SignInDetails session={session} />}
    </BottomSheet>
  );
}
