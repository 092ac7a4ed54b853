import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Banner, Button } from '../../components';
import { useFreezeWithRevokedTokenMutation } from '../../services/Profile/securityApi';
import { selectEndReason, selectRevokedToken } from '../../state/sessionSlice';
import { SupportLink } from '../Profile/SupportContacts';
import { FreezeDialog } from '../Security/FreezeDialog';

const NOTICES = {
  expired: { tone: 'neutral' },
  revoked: { tone: 'neutral', hasSupport: true },
  revoked_by_new_phone: { tone: 'warning', hasSupport: true },
  account_frozen: { tone: 'neutral', icon: 'snow-outline', hasSupport: true },
  account_suspended: { tone: 'warning', hasSupport: true },
  account_deleted: { tone: 'accent' },
};

/** True when Welcome has a notice about the previous session. */
export function useHasSessionEndNotice() {
  return useSelector(selectEndReason) in NOTICES;
}

export function SessionEndNotice() {
  const { t } = useTranslation('auth');
  const endReason = useSelector(selectEndReason);
  const revokedToken = useSelector(selectRevokedToken);
  const [freezeWithRevokedToken] = useFreezeWithRevokedTokenMutation();
  const [isFreezing, setIsFreezing] = useState(false);
  const notice = NOTICES[endReason];

  if (!notice) return null;
  return (
    <>
      <Banner
        tone={notice.tone}
        icon={notice.icon}
        title={t(`sessionEnd.${endReason}.title`)}
        message={t(`sessionEnd.${endReason}.message`)}
      />
      {revokedToken && (
        <Button
          label={t('security:freeze.title')}
          variant="danger"
          icon="snow-outline"
          onPress={() => setIsFreezing(true)}
        />
      )}
      {notice.hasSupport && <SupportLink className="-my-2 self-center" />}
      {isFreezing && revokedToken && (
        <FreezeDialog
          onFreeze={() => freezeWithRevokedToken({ token: revokedToken })}
          onClose={() => setIsFreezing(false)}
        />
      )}
    </>
  );
}
