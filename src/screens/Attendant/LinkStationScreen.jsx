import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Banner, Button, IconCircle, Screen, Text } from '../../components';
import { selectAccessRefusalCode } from '../../features/Attendant/attendantSlice';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useLinkAttendantMutation } from '../../services/Attendant/attendantApi';
import { authApi } from '../../services/Auth/authApi';
import { CodeField } from './CodeField';
import { QueueBanner } from './QueueBanner';
import { useCodeForm } from './useCodeForm';

export function LinkStationScreen() {
  const { t } = useTranslation('attendant');
  const isShortScreen = useIsShortScreen();
  const wasRemoved = useSelector(selectAccessRefusalCode) !== null;
  const [linkAttendant, { isSuccess }] = useLinkAttendantMutation();
  const { fieldProps, buttonProps } = useCodeForm({
    invalidMessage: t('link.invalid'),
    submitCode: (inviteCode) => linkAttendant({ inviteCode }),
  });
  // The scanner replaces this screen when the refetched user has a station.
  const { isFetching: isFetchingUser } = authApi.endpoints.getMe.useQueryState();
  const isLoading = buttonProps.isLoading || (isSuccess && isFetchingUser);

  return (
    <Screen
      frame="plain"
      title={t('mode')}
      footer={
        <Button
          label={t('link.submit')}
          requiresConnection
          isLoading={isLoading}
          onPress={buttonProps.onPress}
        />
      }
    >
      {wasRemoved && <Banner tone="danger" message={t('link.removed')} />}
      <QueueBanner />
      <View className="items-center gap-2 pb-3 pt-2">
        {!isShortScreen && <IconCircle name="storefront-outline" size={72} />}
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
