import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGetRecipientsQuery } from '../../services/Fleets/fleetsApi';
import { RecipientRow } from './RecipientRow';
import { SearchableList } from './SearchableList';

export function RecipientList({ header }) {
  const { t } = useTranslation('fleets');
  const navigation = useNavigation();
  const query = useGetRecipientsQuery();

  return (
    <SearchableList
      query={query}
      header={header}
      renderRow={(recipient) => (
        <RecipientRow
          recipient={recipient}
          control="chevron"
          onPress={() => navigation.navigate('Recipient', { recipient })}
        />
      )}
      emptyState={{
        icon: 'people-outline',
        title: t('recipients.emptyTitle'),
        message: t('recipients.emptyMessage'),
      }}
    />
  );
}
