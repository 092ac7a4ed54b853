import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, ListCard, ListRow } from '../../components';
import { useRemoveRecipientMutation } from '../../services/Fleets/fleetsApi';
import { showToast } from '../../utils/toast';

export function RemoveRecipientRow({ recipient: { id, name }, onRemoved }) {
  const { t } = useTranslation('fleets');
  const [removeRecipient, { error, reset }] = useRemoveRecipientMutation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function closeDialog() {
    setIsDialogVisible(false);
    reset();
  }

  async function confirmRemoval() {
    const result = await removeRecipient(id);
    if (!result.error) {
      closeDialog();
      showToast({ type: 'success', title: t('removal.done', { name }) });
      onRemoved();
    }
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('removal.open')}
          onPress={() => setIsDialogVisible(true)}
        />
      </ListCard>
      <ConfirmDialog
        isVisible={isDialogVisible}
        isDestructive
        requiresConnection
        icon="trash-outline"
        title={t('removal.title', { name })}
        message={t('removal.message')}
        confirmLabel={t('removal.confirm')}
        error={error}
        onConfirm={confirmRemoval}
        onCancel={closeDialog}
      />
    </>
  );
}
