import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  ListCard,
  ListRow,
  OfflineBanner,
  QueryState,
  Screen,
  StaleDataBanner,
  Text,
  TextLink,
} from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useGetSessionsQuery, useRevokeSessionMutation } from '../../services/Profile/profileApi';
import { formatDate } from '../../utils/dates';
import { preventLineBreaks } from '../../utils/text';
import { RemovalDialog } from './RemovalDialog';

function DeviceRow({ session: { id, deviceName, isCurrent, renewedAt } }) {
  const { t } = useTranslation('profile');
  const isOnline = useIsOnline();
  const [revokeSession] = useRevokeSessionMutation();
  const [isRevoking, setIsRevoking] = useState(false);
  const device = deviceName || t('devices.unnamed');
  const context = deviceName ? undefined : 'unnamed';

  return (
    <>
      <ListRow
        icon="phone-portrait-outline"
        tone={isCurrent ? 'accent' : 'neutral'}
        title={device}
        subtitle={
          isCurrent
            ? t('devices.inUse')
            : t('lastUsed', { date: preventLineBreaks(formatDate(renewedAt)) })
        }
        trailing={
          isCurrent ? (
            <Badge label={t('devices.current')} />
          ) : (
            <TextLink
              label={t('devices.revoke')}
              aria-label={t('devices.revokeLabel', { device })}
              color="danger"
              disabled={!isOnline}
              onPress={() => setIsRevoking(true)}
            />
          )
        }
      />
      {isRevoking && (
        <RemovalDialog
          icon="log-out-outline"
          title={t('devices.revokeTitle', { device, context })}
          message={t('devices.revokeMessage')}
          confirmLabel={t('devices.revokeConfirm')}
          successMessage={t('devices.revoked', { device, context })}
          onRemove={() => revokeSession(id)}
          onClose={() => setIsRevoking(false)}
        />
      )}
    </>
  );
}

function DeviceList({ sessions }) {
  const { t } = useTranslation('profile');
  const sortedSessions = [...sessions].sort((first, second) => second.isCurrent - first.isCurrent);

  return (
    <>
      <Text color="textSecondary">{t('devices.introduction')}</Text>
      <OfflineBanner message={t('changesNeedConnection')} />
      <ListCard>
        {sortedSessions.map((session) => (
          <DeviceRow key={session.id} session={session} />
        ))}
      </ListCard>
    </>
  );
}

export function DevicesScreen() {
  const { t } = useTranslation('profile');
  const sessionsQuery = useGetSessionsQuery();

  return (
    <Screen title={t('devices.title')} onRefresh={sessionsQuery.refetch}>
      <StaleDataBanner query={sessionsQuery} />
      <QueryState query={sessionsQuery}>
        {(sessions) => <DeviceList sessions={sessions} />}
      </QueryState>
    </Screen>
  );
}
