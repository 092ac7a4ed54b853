import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  EmptyState,
  ErrorBanner,
  IconButton,
  ListCard,
  ListRow,
  OfflineBanner,
  QueryState,
  RemovalDialog,
  Screen,
  StaleDataBanner,
  Text,
} from '../../components';
import { addPasskey } from '../../features/Profile/signInFlows';
import { useIsPasskeySupported } from '../../features/Profile/useIsPasskeySupported';
import { useSecurityStatus } from '../../features/Profile/useSecurityStatus';
import { useSignInFlow } from '../../features/Profile/useSignInFlow';
import {
  useGetPasskeysQuery,
  useRemovePasskeyMutation,
  useRenamePasskeyMutation,
} from '../../services/Profile/signInMethodsApi';
import { formatDate } from '../../utils/dates';
import { preventLineBreaks } from '../../utils/text';
import { RestrictionBanner } from '../Security/RestrictionBanner';
import { TextEntrySheet } from './TextEntrySheet';

function PasskeyRow({ passkey: { id, label, isBlocked, createdAt, lastUsedAt } }) {
  const isRestricted = Boolean(useSecurityStatus().restriction);
  const { t } = useTranslation('profile');
  const [renamePasskey] = useRenamePasskeyMutation();
  const [removePasskey] = useRemovePasskeyMutation();
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);
  const usageText = lastUsedAt
    ? t('lastUsed', { date: preventLineBreaks(formatDate(lastUsedAt)) })
    : t('passkeys.addedOn', { date: preventLineBreaks(formatDate(createdAt)) });

  return (
    <>
      <ListRow
        icon="key-outline"
        title={label}
        tone={isBlocked ? 'warning' : 'accent'}
        subtitle={isBlocked ? t('blocked') : usageText}
        trailing={
          <View className="-mx-3 flex-row">
            <IconButton
              icon="pencil-outline"
              variant="plain"
              disabled={isRestricted}
              label={t('passkeys.renameLabel', { label })}
              onPress={() => setOpenDialog('rename')}
            />
            <IconButton
              icon="trash-outline"
              variant="plain"
              disabled={isRestricted}
              label={t('passkeys.removeLabel', { label })}
              onPress={() => setOpenDialog('remove')}
            />
          </View>
        }
      />
      {openDialog === 'rename' && (
        <TextEntrySheet
          title={t('passkeys.renameTitle')}
          label={t('passkeys.nameLabel')}
          requiredMessage={t('passkeys.nameRequired')}
          initialText={label}
          onSave={(text) => renamePasskey({ id, label: text })}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'remove' && (
        <RemovalDialog
          icon="trash-outline"
          title={t('passkeys.removeTitle')}
          message={t('passkeys.removeMessage', { label })}
          confirmLabel={t('passkeys.remove')}
          successMessage={t('passkeys.removed')}
          onRemove={() => removePasskey(id)}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

function PasskeyList({ passkeys }) {
  const { t } = useTranslation('profile');

  if (passkeys.length === 0) {
    return (
      <EmptyState icon="key-outline" title={t('passkeys.none')} message={t('passkeys.purpose')} />
    );
  }
  return (
    <>
      <Text color="textSecondary">{t('passkeys.purpose')}</Text>
      <ListCard>
        {passkeys.map((passkey) => (
          <PasskeyRow key={passkey.id} passkey={passkey} />
        ))}
      </ListCard>
    </>
  );
}

export function PasskeysScreen() {
  const { t } = useTranslation('profile');
  const isPasskeySupported = useIsPasskeySupported();
  const { restriction } = useSecurityStatus();
  const passkeysQuery = useGetPasskeysQuery();
  const { runFlow, error } = useSignInFlow('passkey_prompt_failed');

  return (
    <Screen
      title={t('passkeys.title')}
      onRefresh={passkeysQuery.refetch}
      footer={
        <Button
          label={t('passkeys.add')}
          icon="add"
          requiresConnection
          disabled={Boolean(restriction)}
          disabledReason={isPasskeySupported === false ? t('passkeys.unsupported') : null}
          onPress={() => runFlow('passkey', addPasskey())}
        />
      }
    >
      <RestrictionBanner isForSettings />
      <ErrorBanner error={error} />
      {passkeysQuery.data && <OfflineBanner />}
      <StaleDataBanner query={passkeysQuery} />
      <QueryState query={passkeysQuery}>
        {(passkeys) => <PasskeyList passkeys={passkeys} />}
      </QueryState>
    </Screen>
  );
}
