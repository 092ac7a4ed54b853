import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconCircle, Screen, Text } from '../../components';
import { useLinkAttendantMutation } from '../../services/Attendant/attendantApi';
import { CodeField } from './CodeField';
import { QueueBanner } from './QueueBanner';
import { useCodeForm } from './useCodeForm';

export function LinkStationScreen() {
  const { t } = useTranslation('attendant');
  const [linkAttendant] = useLinkAttendantMutation();
  const { fieldProps, buttonProps } = useCodeForm({
    invalidMessage: t('link.invalid'),
    submitCode: (inviteCode) => linkAttendant({ inviteCode }),
  });

  return (
    <Screen
      frame="dark"
      title={t('mode')}
      footer={<Button label={t('link.submit')} requiresConnection {...buttonProps} />}
    >
      <QueueBanner />
      <View className="items-center gap-2 pb-3 pt-2">
        <IconCircle name="storefront-outline" size={72} />
        <Text role="heading" variant="title" className="pt-1 text-center">
          {t('link.title')}
        </Text>
        <Text color="textSecondary" className="text-center">
          {t('link.message')}
        </Text>
      </View>
      <CodeField label={t('link.label')} hint={t('link.hint')} {...fieldProps} />
    </Screen>
  );
}
