import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, ErrorBanner, Text } from '../../components';
import { getSavedMethodName } from '../../features/Purchases/paymentMethods';
import { useHasUnansweredAction } from '../../hooks/useHasUnansweredAction';
import {
  useRemoveSavedMethodMutation,
  useSetDefaultMethodMutation,
} from '../../services/Purchases/purchasesApi';
import { formatPhone } from '../../utils/phone';
import { showToast } from '../../utils/toast';

export function SavedMethodSheet({ savedMethod, onClose }) {
  const { t } = useTranslation('purchases');
  const isUnanswered = useHasUnansweredAction();
  const [setDefaultMethod] = useSetDefaultMethodMutation();
  const [removeSavedMethod, { isLoading }] = useRemoveSavedMethodMutation();
  const [isRemoving, setIsRemoving] = useState(false);
  const [error, setError] = useState(null);

  async function runMutation(mutate, successKey) {
    setError(null);
    const result = await mutate(savedMethod.id);
    setError(result.error);
    if (!result.error) {
      onClose();
      showToast({ title: t(successKey) });
    }
  }

  const removalButtons = (
    <>
      <Button
        label={t('saved.confirmRemove')}
        variant="danger"
        requiresConnection
        onPress={() => runMutation(removeSavedMethod, 'saved.removed')}
      />
      <Button
        label={t(isLoading || isUnanswered ? 'actions.close' : 'saved.keep')}
        variant="secondary"
        onPress={onClose}
      />
    </>
  );
  const menuButtons = (
    <>
      {!savedMethod.isDefault && (
        <Button
          label={t('saved.makeDefault')}
          requiresConnection
          onPress={() => runMutation(setDefaultMethod, 'saved.defaultChanged')}
        />
      )}
      <Button label={t('saved.remove')} variant="danger" onPress={() => setIsRemoving(true)} />
    </>
  );

  return (
    <BottomSheet
      title={getSavedMethodName(savedMethod)}
      isVisible
      onClose={onClose}
      footer={isRemoving ? removalButtons : menuButtons}
    >
      {savedMethod.walletPhone && (
        <Text variant="section">{formatPhone(savedMethod.walletPhone)}</Text>
      )}
      <Text color="textSecondary">{t(isRemoving ? 'saved.removeHint' : 'saved.defaultHint')}</Text>
      <ErrorBanner error={error} />
    </BottomSheet>
  );
}
