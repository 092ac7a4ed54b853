import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, TextField } from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSetPassLabelMutation } from '../../services/Passes/passesApi';
import { getErrorText } from '../../utils/errorText';

const MAX_LABEL_LENGTH = 30;
// Larger text would cut off the placeholder.
const MAX_FONT_SCALE = 1.5;

export function PassLabelForm({ pass, onSaved }) {
  const { t } = useTranslation('passes');
  const [label, setLabel] = useState(pass.label ?? '');
  const [setPassLabel, { error }] = useSetPassLabelMutation();

  const [saveLabel, isSaving] = useAsyncAction(async () => {
    const { data } = await setPassLabel({ passId: pass.id, label: label.trim() });
    if (data) {
      onSaved();
    }
  });

  return (
    <>
      <TextField
        autoFocus
        label={t('label.field')}
        placeholder={t('label.placeholder')}
        hint={t('label.hint')}
        error={error && getErrorText(error)}
        value={label}
        maxLength={MAX_LABEL_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        returnKeyType="done"
        onChangeText={setLabel}
        onSubmitEditing={saveLabel}
      />
      <Button label={t('label.save')} requiresConnection isLoading={isSaving} onPress={saveLabel} />
    </>
  );
}
