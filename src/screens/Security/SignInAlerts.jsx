import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { formatSessionName } from '../../features/Profile/sessionText';
import { useSecurityStatus } from '../../features/Profile/useSecurityStatus';
import { SignInAlertSheet } from './SignInAlertSheet';

/** Opens a sheet over any screen, once for each new sign-in. Render it beside the navigator. */
export function SignInAlertHost() {
  const { unreviewedSessions } = useSecurityStatus();
  const [shownIds, setShownIds] = useState([]);
  // A copy, because the sheet stays open with advice after its session has left the list.
  const [openSession, setOpenSession] = useState(null);

  const newSession = unreviewedSessions.find(({ id }) => !shownIds.includes(id));
  if (newSession && !openSession) {
    setShownIds([...shownIds, newSession.id]);
    setOpenSession(newSession);
  }

  return (
    openSession && (
      <SignInAlertSheet
        key={openSession.id}
        session={openSession}
        onClose={() => setOpenSession(null)}
      />
    )
  );
}

/** A banner for each sign-in that is still unanswered. */
export function SignInAlertBanners() {
  const { t } = useTranslation('security');
  const { unreviewedSessions } = useSecurityStatus();
  const [openSession, setOpenSession] = useState(null);

  return (
    <>
      {unreviewedSessions.map((session) => (
        <Banner
          key={session.id}
          tone="danger"
          icon="phone-portrait-outline"
          title={t('alert.bannerTitle')}
          message={formatSessionName(session)}
          actionLabel={t('alert.review')}
          onAction={() => setOpenSession(session)}
        />
      ))}
      {openSession && (
        <SignInAlertSheet session={openSession} onClose={() => setOpenSession(null)} />
      )}
    </>
  );
}
