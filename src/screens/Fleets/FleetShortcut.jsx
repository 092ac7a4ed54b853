import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, Text } from '../../components';
import { buildSendAgainParams } from '../../features/Fleets/delivery';
import { getFuelValues } from '../../features/Transfers/transferText';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useGetFleetQuery } from '../../services/Fleets/fleetsApi';
import { RecipientRow } from './RecipientRow';

function SendAgainRow({ recipient }) {
  const { t } = useTranslation('fleets');
  const openTab = useOpenTab();

  return (
    <RecipientRow
      recipient={recipient}
      subtitle={t('fuel', getFuelValues(recipient.lastSend, t))}
      trailing={
        <Text variant="bodyBold" color="accent">
          {t('sendAgain')}
        </Text>
      }
      onPress={() => openTab('Buy', buildSendAgainParams(recipient))}
    />
  );
}

/** For Passes: the people last sent to, and the way to the rest. Without people it is empty. */
export function FleetShortcut() {
  const { t } = useTranslation('fleets');
  const navigation = useNavigation();
  const { data: fleet } = useGetFleetQuery();

  if (!fleet?.recipientCount) {
    return null;
  }
  return (
    <ListCard>
      {fleet.recentRecipients?.map((recipient) => (
        <SendAgainRow key={recipient.id} recipient={recipient} />
      ))}
      <ListRow
        icon="people-outline"
        title={t('title')}
        subtitle={
          fleet.driverCount > 0
            ? t('shortcut.withCodes', { count: fleet.driverCount })
            : t('recipientCount', { count: fleet.recipientCount })
        }
        control="chevron"
        onPress={() => navigation.navigate('Fleet')}
      />
    </ListCard>
  );
}
