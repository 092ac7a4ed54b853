import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasUnansweredAction } from '../hooks/useHasUnansweredAction';
import { ConfirmDialog } from './ConfirmDialog';

/**
 * While `hasInput`, asks before the user leaves the screen; while also `isSaving`, nobody leaves
 * unless the response was lost. The remaining props replace the ConfirmDialog's icon and texts.
 */
export function DiscardGuard({ hasInput, isSaving = false, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isUnanswered = useHasUnansweredAction() && isSaving;
  usePreventRemove(
    hasInput && !isUnanswered,
    ({ data }) => !isSaving && setBlockedAction(data.action),
  );

  function discardInput() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      isDestructive
      icon="create-outline"
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={discardInput}
      onCancel={() => setBlockedAction(null)}
      {...props}
    />
  );
}
