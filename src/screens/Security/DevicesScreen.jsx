import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Badge,
  IconCircle,
  ListCard,
  OfflineBanner,
  QueryState,
  RemovalDialog,
  Screen,
  StaleDataBanner,
  Text,
  TextLink,
} from '../../components';
import { formatSessionName, formatSignInMethod } from '../../features/Profile/sessionText';
import { isRestrictionActive } from '../../features/Profile/useSecurityStatus';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServerTime } from '../../hooks/useServerTime';
import { useGetSessionsQuery, useRevokeSessionMutation } from '../../services/Profile/securityApi';
import { formatDate, formatDateTime } from '../../utils/dates';
import { preventLineBreaks } from '../../utils/text';
import { FreezeRow, LostPhoneRow } from './SecurityLinks';

function RevokeLink({ session }) {
  const { t } = useTranslation('security');
  const isOnline = useIsOnline();
  const [revokeSession] = useRevokeSessionMutation();
  const [isRevoking, setIsRevoking] = useState(false);
  const device = formatSessionName(session);

  return (
    <>
      <TextLink
        label={t('devices.revoke')}
        aria-label={t('devices.revokeLabel', { device })}
        color="danger"
        className="-mb-3 -mt-1 self-start"
        disabled={!isOnline}
        onPress={() => setIsRevoking(true)}
      />
      {isRevoking && (
        <RemovalDialog
          icon="log-out-outline"
          title={t('devices.revokeTitle', { device })}
          message={t('devices.revokeMessage')}
          confirmLabel={t('devices.revokeConfirm')}
          successMessage={t('devices.revoked')}
          onRemove={() => revokeSession(session.id)}
          onClose={() => setIsRevoking(false)}
        />
      )}
    </>
  );
}

function DeviceRow({ session }) {
  const { t } = useTranslation('security');
  const { isCurrent, restrictedUntil, createdAt, renewedAt } = session;
  const isRestricted = isRestrictionActive(restrictedUntil, useServerTime());
  const lastUse = t('profile:lastUsed', { date: preventLineBreaks(formatDate(renewedAt)) });
  const details = [formatSignInMethod(session), !isCurrent && lastUse].filter(Boolean);

  return (
    <View className="flex-row gap-3 py-3.5">
      <IconCircle name="phone-portrait-outline" tone={isCurrent ? 'accent' : 'neutral'} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pb-0.5">
          <Text variant="bodyBold" className="shrink">
            {formatSessionName(session)}
          </Text>
          {isCurrent && <Badge label={t('devices.current')} />}
          {isRestricted && <Badge tone="warning" label={t('devices.restricted')} />}
        </View>
        <Text variant="secondary" color="textSecondary">
          {t('devices.signedInAt', { time: formatDateTime(createdAt) })}
        </Text>
        {details.length > 0 && (
          <Text variant="secondary" color="textSecondary">
            {details.join(' · ')}
          </Text>
        )}
        {!isCurrent && <RevokeLink session={session} />}
      </View>
    </View>
  );
}

export function DevicesScreen() {
  const { t } = useTranslation('security');
  const sessionsQuery = useGetSessionsQuery();

  return (
    <Screen title={t('devices.title')} onRefresh={sessionsQuery.refetch}>
      <StaleDataBanner query={sessionsQuery} />
      <QueryState query={sessionsQuery}>
        {(sessions) => (
          <>
            <Text color="textSecondary">{t('devices.introduction')}</Text>
            <OfflineBanner />
            <ListCard>
              {[...sessions]
                .sort((first, second) => second.isCurrent - first.isCurrent)
                .map((session) => (
                  <DeviceRow key={session.id} session={session} />
                ))}
            </ListCard>
            <ListCard>
              <LostPhoneRow />
              <FreezeRow />
            </ListCard>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
