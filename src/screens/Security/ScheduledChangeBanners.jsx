import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { showActionError } from '../../features/Profile/actionErrorToast';
import { useSecurityStatus } from '../../features/Profile/useSecurityStatus';
import { useObjectToChangeMutation } from '../../services/Profile/securityApi';
import { formatDateTime } from '../../utils/dates';
import { showToast } from '../../utils/toast';

/** A number change or deletion that was asked for outside the app, with the way to stop it. */
export function ScheduledChangeBanners() {
  const { t } = useTranslation('security');
  const { scheduledChanges } = useSecurityStatus();
  const [objectToChange] = useObjectToChangeMutation();

  async function stopChange(changeId) {
    const { error } = await objectToChange(changeId);
    if (error) {
      showActionError(error, t('scheduled.notStopped'));
    } else {
      showToast({ title: t('scheduled.stopped') });
    }
  }

  return scheduledChanges.map(({ id, kind, newPhoneEnding, dueAt }) => (
    <Banner
      key={id}
      tone="danger"
      title={t('scheduled.title')}
      message={t(`scheduled.${kind}`, { ending: newPhoneEnding, time: formatDateTime(dueAt) })}
      actionLabel={t('scheduled.stop')}
      onAction={() => stopChange(id)}
    />
  ));
}
