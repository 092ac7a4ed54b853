import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  ErrorBanner,
  IconButton,
  ListCard,
  ListRow,
  QueryState,
  RemovalDialog,
  SectionHeader,
  StaleDataBanner,
} from '../../components';
import { useDevice } from '../../device/DeviceContext';
import { formatMemberName } from '../../features/Manager/managerText';
import { useServerTime } from '../../hooks/useServerTime';
import {
  useCancelInviteMutation,
  useGetStaffQuery,
  useInviteAttendantMutation,
  useRemoveAttendantMutation,
} from '../../services/Manager/managerApi';
import { formatDateTime, formatRelativeDateTime } from '../../utils/dates';
import { formatShortCode } from '../../utils/shortCode';
import { TabPage } from './TabPage';

function AttendantRow({ attendant, onRemove }) {
  const { t } = useTranslation('manager');
  const now = useServerTime();
  const name = formatMemberName(attendant);
  const deviceLines = attendant.devices.map((device) =>
    t('staff.synced', {
      device: device.name || t('staff.unnamedDevice'),
      time: formatRelativeDateTime(device.syncedAt, now),
    }),
  );

  return (
    <ListRow
      icon="person-outline"
      title={name}
      subtitle={deviceLines.join('\n') || t('staff.noDevice')}
      trailing={
        <IconButton
          icon="person-remove-outline"
          label={t('staff.remove.label', { name })}
          onPress={onRemove}
        />
      }
    />
  );
}

/** An inactive station's codes are refused, so they cannot be shared. */
function InviteRow({ invite, station, onCancel }) {
  const { t } = useTranslation('manager');
  const { sharing } = useDevice();
  const values = {
    code: formatShortCode(invite.code),
    time: formatDateTime(invite.expiresAt),
    stationName: station.name,
  };

  return (
    <ListRow
      title={values.code}
      subtitle={t('staff.validUntil', values)}
      trailing={
        <>
          {station.active && (
            <IconButton
              icon="share-outline"
              variant="accent"
              label={t('staff.share', values)}
              onPress={() => sharing.shareText(t('staff.inviteMessage', values))}
            />
          )}
          <IconButton icon="close" label={t('staff.cancel.label', values)} onPress={onCancel} />
        </>
      }
    />
  );
}

/** Confirms `sendRequest()`, a mutation, with the texts under `staff.<kind>`. */
function StaffRemovalDialog({ kind, name, sendRequest, onClose }) {
  const { t } = useTranslation('manager');

  return (
    <RemovalDialog
      icon="person-remove-outline"
      title={t(`staff.${kind}.title`, { name })}
      message={t(`staff.${kind}.message`)}
      confirmLabel={t(`staff.${kind}.confirm`)}
      cancelLabel={t('staff.keep')}
      onRemove={sendRequest}
      onClose={onClose}
    />
  );
}

export function StaffTab({ station, header }) {
  const { t } = useTranslation('manager');
  const stationId = station.id;
  const query = useGetStaffQuery(stationId);
  const [inviteAttendant, { error }] = useInviteAttendantMutation();
  const [removeAttendant] = useRemoveAttendantMutation();
  const [cancelInvite] = useCancelInviteMutation();
  const [removal, setRemoval] = useState(null);

  const askToRemove = (attendant) =>
    setRemoval({
      kind: 'remove',
      name: formatMemberName(attendant),
      sendRequest: () => removeAttendant({ stationId, attendantId: attendant.id }),
    });
  const askToCancel = (invite) =>
    setRemoval({
      kind: 'cancel',
      name: formatShortCode(invite.code),
      sendRequest: () => cancelInvite({ stationId, inviteId: invite.id }),
    });

  return (
    <TabPage header={header} onRefresh={query.refetch}>
      <StaleDataBanner query={query} />
      <QueryState query={query}>
        {({ attendants, invites }) => (
          <>
            {attendants.length > 0 && (
              <ListCard>
                {attendants.map((attendant) => (
                  <AttendantRow
                    key={attendant.id}
                    attendant={attendant}
                    onRemove={() => askToRemove(attendant)}
                  />
                ))}
              </ListCard>
            )}
            {invites.length > 0 && (
              <>
                <SectionHeader title={t('staff.invites')} />
                <ListCard>
                  {invites.map((invite) => (
                    <InviteRow
                      key={invite.id}
                      invite={invite}
                      station={station}
                      onCancel={() => askToCancel(invite)}
                    />
                  ))}
                </ListCard>
              </>
            )}
            {attendants.length + invites.length === 0 && (
              <EmptyState
                icon="people-outline"
                title={t('staff.empty.title')}
                message={t('staff.empty.message')}
              />
            )}
            <ErrorBanner error={error} />
            <Button
              icon="person-add-outline"
              label={t('staff.invite')}
              requiresConnection
              disabledReason={!station.active && t('inactive')}
              onPress={() => inviteAttendant(stationId)}
            />
          </>
        )}
      </QueryState>
      {removal && <StaffRemovalDialog {...removal} onClose={() => setRemoval(null)} />}
    </TabPage>
  );
}
