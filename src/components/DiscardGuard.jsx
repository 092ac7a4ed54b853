import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

/**
 * While `hasInput`, asks before the user leaves the screen; while also `isSaving`, nobody leaves.
 * The remaining props are the ConfirmDialog's icon and texts.
 */
export function DiscardGuard({ hasInput, isSaving = false, ...props }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasInput, ({ data }) => !isSaving && setBlockedAction(data.action));

  function discardInput() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      isDestructive
      onConfirm={discardInput}
      onCancel={() => setBlockedAction(null)}
      {...props}
    />
  );
}
