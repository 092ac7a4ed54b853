import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '../../components';
import { useOpenUrl } from '../../features/Profile/useOpenUrl';
import { useGetSupportContactsQuery } from '../../services/Profile/profileApi';

/** The operator's terms and privacy policy. */
export function LegalLinks({ className = '' }) {
  const { t } = useTranslation('profile');
  const openUrl = useOpenUrl();
  const { termsUrl, privacyPolicyUrl } = useGetSupportContactsQuery().data ?? {};
  const links = [
    { label: t('help.terms'), url: termsUrl },
    { label: t('help.privacy'), url: privacyPolicyUrl },
  ].filter(({ url }) => url);

  return (
    <View className={`min-h-12 flex-row flex-wrap justify-center gap-x-6 ${className}`}>
      {links.map(({ label, url }) => (
        <Pressable
          key={label}
          role="link"
          onPress={() => openUrl(url)}
          className="min-h-12 min-w-12 max-w-full justify-center active:opacity-60"
        >
          <Text variant="secondary" color="textSecondary" className="underline">
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
