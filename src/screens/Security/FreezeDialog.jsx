import { useTranslation } from 'react-i18next';

import { RemovalDialog } from '../../components';

/** After a freeze the session ends, and Welcome reports it. */
export function FreezeDialog({ onFreeze, onClose }) {
  const { t } = useTranslation('security');

  return (
    <RemovalDialog
      icon="snow-outline"
      title={t('freeze.confirmTitle')}
      message={t('freeze.confirmMessage')}
      confirmLabel={t('freeze.confirm')}
      onRemove={onFreeze}
      onClose={onClose}
    />
  );
}
