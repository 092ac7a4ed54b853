import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  ErrorBanner,
  LinkRow,
  ListCard,
  ListRow,
  OfflineBanner,
  QueryState,
  Screen,
  SectionHeader,
  StaleDataBanner,
  SuccessHeader,
} from '../../components';
import { formatSessionName } from '../../features/Profile/sessionText';
import { liftRestrictionWithPasskey } from '../../features/Profile/signInFlows';
import { useCanUsePasskey } from '../../features/Profile/useCanUsePasskey';
import { useSecurityStatus } from '../../features/Profile/useSecurityStatus';
import { useSignInFlow } from '../../features/Profile/useSignInFlow';
import {
  useGetSessionsQuery,
  useReportLostPhoneMutation,
} from '../../services/Profile/securityApi';
import { formatDateTime } from '../../utils/dates';
import { ConsequenceList } from './ConsequenceList';
import { FreezeRow } from './SecurityLinks';

const CONSEQUENCE_ICONS = {
  codes: 'qr-code-outline',
  methods: 'key-outline',
  shared: 'people-outline',
};

function ReportResult({ signedOutCount, onDone }) {
  const { t } = useTranslation('security');

  return (
    <Screen footer={<Button label={t('actions.done')} onPress={onDone} />}>
      <SuccessHeader
        title={
          signedOutCount > 0
            ? t('lostPhone.signedOut', { count: signedOutCount })
            : t('lostPhone.blocked')
        }
        message={t('lostPhone.resultMessage')}
      />
      <SectionHeader title={t('lostPhone.next')} />
      <ListCard>
        <ListRow
          icon="call-outline"
          title={t('lostPhone.blockSim')}
          subtitle={t('lostPhone.blockSimHint')}
        />
        <LinkRow
          route="Passkeys"
          icon="key-outline"
          title={t('lostPhone.newPasskey')}
          subtitle={t('lostPhone.newPasskeyHint')}
        />
        <FreezeRow />
      </ListCard>
    </Screen>
  );
}

/** The report blocks every passkey, so a restricted phone should use one before it. */
function PasskeyReminder() {
  const { t } = useTranslation('security');
  const { restriction } = useSecurityStatus();
  const canUsePasskey = useCanUsePasskey();
  const { runFlow, error } = useSignInFlow();

  if (!restriction || !canUsePasskey) return null;
  return (
    <>
      <Banner
        icon="key-outline"
        message={t('lostPhone.passkeyFirst')}
        actionLabel={t('lostPhone.liftLimit')}
        onAction={() => runFlow('passkey', liftRestrictionWithPasskey())}
      />
      <ErrorBanner error={error} />
    </>
  );
}

function PhoneChoice({ sessions, keptIds, onChange }) {
  const { t } = useTranslation('security');
  const toggleSession = (id) =>
    onChange(keptIds.includes(id) ? keptIds.filter((keptId) => keptId !== id) : [...keptIds, id]);

  if (sessions.length === 0) {
    return <Banner tone="neutral" message={t('lostPhone.noOtherPhone')} />;
  }
  return (
    <>
      <SectionHeader title={t('lostPhone.choose')} />
      <ListCard>
        {sessions.map((session) => (
          <ListRow
            key={session.id}
            icon="phone-portrait-outline"
            tone="warning"
            title={formatSessionName(session)}
            subtitle={t('devices.signedInAt', { time: formatDateTime(session.createdAt) })}
            control="checkbox"
            isChecked={!keptIds.includes(session.id)}
            onPress={() => toggleSession(session.id)}
          />
        ))}
      </ListCard>
    </>
  );
}

export function LostPhoneScreen({ navigation }) {
  const { t } = useTranslation('security');
  const sessionsQuery = useGetSessionsQuery();
  const [reportLostPhone, { isSuccess, error, originalArgs }] = useReportLostPhoneMutation();
  // Every other phone starts selected: signing one out by mistake loses nothing.
  const [keptIds, setKeptIds] = useState([]);
  const otherSessions = sessionsQuery.data?.filter(({ isCurrent }) => !isCurrent);
  const sessionIds = otherSessions?.map(({ id }) => id).filter((id) => !keptIds.includes(id));

  if (isSuccess) {
    return (
      <ReportResult
        signedOutCount={originalArgs.sessionIds.length}
        onDone={() => navigation.popToTop()}
      />
    );
  }
  return (
    <Screen
      title={t('lostPhone.title')}
      footer={
        sessionIds && (
          <>
            <ErrorBanner error={error} />
            <Button
              label={t('lostPhone.submit')}
              requiresConnection
              onPress={() => reportLostPhone({ sessionIds })}
            />
          </>
        )
      }
    >
      <QueryState query={sessionsQuery}>
        {() => (
          <>
            <OfflineBanner />
            <StaleDataBanner query={sessionsQuery} />
            <PasskeyReminder />
            <PhoneChoice sessions={otherSessions} keptIds={keptIds} onChange={setKeptIds} />
            <SectionHeader title={t('lostPhone.effects')} />
            <ConsequenceList
              keyPrefix="security:lostPhone.consequences"
              icons={CONSEQUENCE_ICONS}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
