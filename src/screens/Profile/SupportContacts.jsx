import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, ListRow, TextLink } from '../../components';
import { useOpenUrl } from '../../features/Profile/useOpenUrl';
import { useGetSupportContactsQuery } from '../../services/Profile/profileApi';
import { formatPhone } from '../../utils/phone';

/** The props of a ListRow for each way to reach support that the operator has set. */
export function useSupportRows() {
  const { t } = useTranslation('profile');
  const openUrl = useOpenUrl();
  const { phone, email } = useGetSupportContactsQuery().data ?? {};

  return [
    phone && {
      icon: 'call-outline',
      title: t('help.call'),
      subtitle: formatPhone(phone),
      onPress: () => openUrl(`tel:${phone}`),
    },
    email && {
      icon: 'mail-outline',
      title: t('help.email'),
      subtitle: email,
      onPress: () => openUrl(`mailto:${email}`),
    },
  ].filter(Boolean);
}

/** Opens a sheet of support's contacts. It needs no session. */
export function SupportLink({ label, className }) {
  const { t } = useTranslation('profile');
  const rows = useSupportRows();
  const [isOpen, setIsOpen] = useState(false);

  if (rows.length === 0) return null;
  return (
    <>
      <TextLink
        icon="help-buoy-outline"
        label={label ?? t('help.contactSupport')}
        className={className}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        title={t('help.contactSupport')}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <View>
          {rows.map((row) => (
            <ListRow key={row.icon} control="chevron" {...row} />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}
