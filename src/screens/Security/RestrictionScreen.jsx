import { useTranslation } from 'react-i18next';

import {
  Button,
  DetailRows,
  EmptyState,
  ErrorBanner,
  ListCard,
  ListRow,
  OfflineBanner,
  Screen,
  SectionHeader,
  StaleDataBanner,
} from '../../components';
import { liftRestrictionWithPasskey } from '../../features/Profile/signInFlows';
import { useCanUsePasskey } from '../../features/Profile/useCanUsePasskey';
import { isRestrictionActive, useSecurityStatus } from '../../features/Profile/useSecurityStatus';
import { useSignInFlow } from '../../features/Profile/useSignInFlow';
import { useServerTime } from '../../hooks/useServerTime';
import { useGetMeQuery } from '../../services/Auth/authApi';
import { useGetSessionsQuery } from '../../services/Profile/securityApi';
import { formatDateTime } from '../../utils/dates';
import { formatVolume } from '../../utils/litres';
import { Introduction } from './Introduction';
import { LostPhoneRow } from './SecurityLinks';

function OtherPhoneOptions() {
  const { t } = useTranslation('security');
  const now = useServerTime();
  const { data: sessions = [] } = useGetSessionsQuery();
  const otherSessions = sessions.filter(({ isCurrent }) => !isCurrent);

  return (
    <>
      {otherSessions.some(({ restrictedUntil }) => !isRestrictionActive(restrictedUntil, now)) && (
        <>
          <SectionHeader title={t('restriction.otherPhone')} />
          <ListCard>
            <ListRow
              icon="phone-portrait-outline"
              title={t('restriction.approve')}
              subtitle={t('restriction.approveHint')}
            />
          </ListCard>
        </>
      )}
      {otherSessions.length > 0 && (
        <>
          <SectionHeader title={t('restriction.noOtherPhone')} />
          <ListCard>
            <LostPhoneRow />
          </ListCard>
        </>
      )}
    </>
  );
}

function ActiveRestriction({ restriction: { reason, remainingLitres, endsAt } }) {
  const { t } = useTranslation('security');
  const userQuery = useGetMeQuery();
  const canUsePasskey = useCanUsePasskey();
  const { runFlow, error } = useSignInFlow();
  const rows = [
    {
      label: t('restriction.remaining'),
      value: formatVolume(remainingLitres),
      isTotal: true,
    },
    { label: t('restriction.until'), value: formatDateTime(endsAt) },
  ];

  return (
    <Screen
      title={t('restriction.title')}
      footer={
        canUsePasskey && (
          <>
            <ErrorBanner error={error} />
            <Button
              label={t('usePasskey')}
              icon="key-outline"
              requiresConnection
              onPress={() => runFlow('passkey', liftRestrictionWithPasskey())}
            />
          </>
        )
      }
    >
      <OfflineBanner />
      <StaleDataBanner query={userQuery} />
      <Introduction
        icon="shield-checkmark-outline"
        title={t('restriction.heading')}
        message={`${t(`restriction.reasons.${reason}`)} ${t('restriction.rule')}`}
      />
      <DetailRows rows={rows} />
      <OtherPhoneOptions />
    </Screen>
  );
}

export function RestrictionScreen({ navigation }) {
  const { t } = useTranslation('security');
  const { restriction } = useSecurityStatus();

  if (restriction) return <ActiveRestriction restriction={restriction} />;
  return (
    <Screen
      title={t('restriction.title')}
      footer={<Button label={t('actions.done')} onPress={() => navigation.goBack()} />}
    >
      <EmptyState
        icon="shield-checkmark-outline"
        title={t('restriction.liftedTitle')}
        message={t('restriction.liftedMessage')}
      />
    </Screen>
  );
}
