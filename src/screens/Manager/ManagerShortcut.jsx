import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '../../components';
import { useGetMeQuery } from '../../services/Auth/authApi';

/** Opens the manager's screen from Passes. It renders only for a manager. */
export function ManagerShortcut() {
  const { t } = useTranslation('manager');
  const navigation = useNavigation();
  const { data: user } = useGetMeQuery(undefined, { refetchOnMountOrArgChange: false });

  if (!user?.isManager) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        icon="storefront-outline"
        title={t('title')}
        subtitle={t('shortcut')}
        control="chevron"
        onPress={() => navigation.navigate('Manager')}
      />
    </ListCard>
  );
}
