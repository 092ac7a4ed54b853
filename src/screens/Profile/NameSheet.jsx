import { useTranslation } from 'react-i18next';

import { useUpdateMeMutation } from '../../services/Auth/authApi';
import { TextEntrySheet } from './TextEntrySheet';

/** Sets the user's display name. Mount it only while it is open. */
export function NameSheet({ initialName = '', hint, onClose }) {
  const { t } = useTranslation('profile');
  const [updateMe] = useUpdateMeMutation();

  return (
    <TextEntrySheet
      title={t('name.title')}
      label={t('name.label')}
      hint={hint}
      requiredMessage={t('name.required')}
      initialText={initialName}
      autoComplete="name"
      autoCapitalize="words"
      onSave={(displayName) => updateMe({ displayName })}
      onClose={onClose}
    />
  );
}
