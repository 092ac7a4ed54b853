import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '../../components';
import { useGetRecipientsQuery } from '../../services/Fleets/fleetsApi';
import { describeContact, describeDelivery, RecipientRow } from './RecipientRow';
import { SearchableList } from './SearchableList';

export function RecipientList({ header }) {
  const { t } = useTranslation('fleets');
  const navigation = useNavigation();
  const query = useGetRecipientsQuery();

  return (
    <SearchableList
      query={query}
      header={
        <>
          {header}
          <ListCard>
            <ListRow
              icon="document-text-outline"
              title={t('import.title')}
              subtitle={t('import.hint')}
              control="chevron"
              onPress={() => navigation.navigate('ImportDrivers')}
            />
          </ListCard>
        </>
      }
      renderRow={(recipient) => (
        <RecipientRow
          recipient={recipient}
          subtitle={
            recipient.isDriver ? describeContact(recipient) : describeDelivery(recipient, t)
          }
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
