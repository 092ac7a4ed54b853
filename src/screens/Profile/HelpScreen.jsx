import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, ListCard, ListRow, Screen, SectionHeader, Text } from '../../components';
import { useDevice } from '../../device/DeviceContext';
import { useGetSupportContactsQuery } from '../../services/Profile/profileApi';
import { formatPhone } from '../../utils/phone';
import { showToast } from '../../utils/toast';

const TOPICS = ['fill', 'offline', 'price', 'payment', 'refund', 'send', 'lostPhone'];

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

function ContactRow({ url, ...props }) {
  const { t } = useTranslation('profile');
  const { system } = useDevice();
  const openContact = () =>
    system.openUrl(url).catch(() => showToast({ type: 'error', title: t('help.noApp') }));

  return <ListRow control="chevron" onPress={openContact} {...props} />;
}

function Contacts({ contacts: { phone, email, privacyPolicyUrl } }) {
  const { t } = useTranslation('profile');
  const rows = [
    phone && {
      url: `tel:${phone}`,
      icon: 'call-outline',
      title: t('help.call'),
      subtitle: formatPhone(phone),
    },
    email && {
      url: `mailto:${email}`,
      icon: 'mail-outline',
      title: t('help.email'),
      subtitle: email,
    },
    privacyPolicyUrl && {
      url: privacyPolicyUrl,
      icon: 'shield-checkmark-outline',
      title: t('help.privacy'),
    },
  ].filter(Boolean);

  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('help.contact')} />
      <ListCard>
        {rows.map((row) => (
          <ContactRow key={row.url} {...row} />
        ))}
      </ListCard>
    </>
  );
}

export function HelpScreen() {
  const { t } = useTranslation('profile');
  const { data: contacts } = useGetSupportContactsQuery();

  return (
    <Screen title={t('help.title')}>
      <ListCard>
        {TOPICS.map((name) => (
          <Topic key={name} name={name} />
        ))}
      </ListCard>
      {contacts && <Contacts contacts={contacts} />}
    </Screen>
  );
}
