import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, ListCard, ListRow, Screen, SectionHeader, Text } from '../../components';
import { LegalLinks } from './LegalLinks';
import { useSupportRows } from './SupportContacts';

const TOPICS = ['fill', 'offline', 'price', 'payment', 'refund', 'send', 'lostPhone', 'newNumber'];

function Topic({ name }) {
  const { t } = useTranslation('profile');
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View>
      <ListRow
        title={t(`help.topics.${name}.question`)}
        aria-expanded={isExpanded}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="textSecondary" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Text color="textSecondary" className="pb-4">
          {t(`help.topics.${name}.answer`)}
        </Text>
      )}
    </View>
  );
}

export function HelpScreen() {
  const { t } = useTranslation('profile');
  const supportRows = useSupportRows();

  return (
    <Screen title={t('help.title')}>
      <ListCard>
        {TOPICS.map((name) => (
          <Topic key={name} name={name} />
        ))}
      </ListCard>
      {supportRows.length > 0 && (
        <>
          <SectionHeader title={t('help.contact')} />
          <ListCard>
            {supportRows.map((row) => (
              <ListRow key={row.icon} control="chevron" {...row} />
            ))}
          </ListCard>
        </>
      )}
      <LegalLinks />
    </Screen>
  );
}
