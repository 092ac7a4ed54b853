import { useState } from 'react';

import { showToast } from '../utils/toast';
import { ConfirmDialog } from './ConfirmDialog';

/** Confirms a removal on the server. It closes unless `onRemove()` resolves to `{error}`. */
export function RemovalDialog({ successMessage, onRemove, onClose, ...props }) {
  const [error, setError] = useState(null);

  async function confirmRemoval() {
    setError(null);
    const result = await onRemove();
    setError(result.error);
    if (result.error) return;
    onClose();
    if (successMessage) {
      showToast({ title: successMessage });
    }
  }

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      requiresConnection
      error={error}
      onConfirm={confirmRemoval}
      onCancel={onClose}
      {...props}
    />
  );
}
