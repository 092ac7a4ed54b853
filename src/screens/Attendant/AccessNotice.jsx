import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../components';
import { authApi } from '../../services/Auth/authApi';
import { getErrorText } from '../../utils/errorText';

/** Replaces the viewfinder of an attendant who was removed or whose station was deactivated. */
export function AccessNotice({ code }) {
  const { t } = useTranslation('attendant');
  // Fetching the user also downloads the station's settings.
  const [fetchUser] = authApi.endpoints.getMe.useLazyQuery();

  return (
    <EmptyState
      icon="hand-left-outline"
      tone="danger"
      title={t('scanner.blockedTitle')}
      message={getErrorText({ code })}
    >
      <Button label={t('scanner.checkAgain')} requiresConnection onPress={() => fetchUser()} />
    </EmptyState>
  );
}
