import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, TextField } from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getErrorText } from '../../utils/errorText';
import { MAX_NAME_LENGTH } from '../../utils/names';

/** A sheet with one required field. It closes unless `onSave(text)` resolves to `{error}`. */
export function TextEntrySheet({ title, initialText, requiredMessage, onSave, onClose, ...props }) {
  const { t } = useTranslation('profile');
  const [text, setText] = useState(initialText);
  const [errorText, setErrorText] = useState(null);

  const [saveText, isSaving] = useAsyncAction(async () => {
    if (!text.trim()) {
      setErrorText(requiredMessage);
      return;
    }
    setErrorText(null);
    const { error } = await onSave(text.trim());
    if (error) {
      setErrorText(getErrorText(error));
    } else {
      onClose();
    }
  });

  function changeText(newText) {
    setText(newText);
    setErrorText(null);
  }

  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={onClose}
      footer={
        <Button label={t('save')} requiresConnection isLoading={isSaving} onPress={saveText} />
      }
    >
      <TextField
        autoFocus
        value={text}
        error={errorText}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        onChangeText={changeText}
        onSubmitEditing={saveText}
        {...props}
      />
    </BottomSheet>
  );
}
