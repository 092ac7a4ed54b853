import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChipGroup, OfflineBanner, Screen } from '../../components';
import { useGetDriversQuery, useGetRecipientsQuery } from '../../services/Fleets/fleetsApi';
import { BatchList } from './BatchList';
import { DriverList } from './DriverList';
import { RecipientList } from './RecipientList';

const LISTS = { drivers: DriverList, recipients: RecipientList, batches: BatchList };

export function FleetScreen({ navigation }) {
  const { t } = useTranslation('fleets');
  const { data: recipients } = useGetRecipientsQuery();
  const { data: drivers } = useGetDriversQuery();
  const [chosenListName, setListName] = useState(null);
  const listName = chosenListName ?? (drivers?.length === 0 ? 'recipients' : 'drivers');
  const List = LISTS[listName];

  function addRecipient() {
    setListName('recipients');
    navigation.navigate('Recipient');
  }

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      action={{ icon: 'person-add-outline', label: t('recipient.add'), onPress: addRecipient }}
      footer={
        recipients?.length === 0 ? (
          <Button label={t('addFirst')} requiresConnection onPress={addRecipient} />
        ) : (
          <Button
            label={t('sendFuel')}
            icon="paper-plane-outline"
            requiresConnection
            onPress={() => navigation.navigate('BulkSend')}
          />
        )
      }
    >
      <List
        header={
          <>
            <ChipGroup
              isSingleRow
              label={t('lists.label')}
              options={Object.keys(LISTS).map((value) => ({ value, label: t(`lists.${value}`) }))}
              value={listName}
              onChange={setListName}
            />
            <OfflineBanner />
          </>
        }
      />
    </Screen>
  );
}
