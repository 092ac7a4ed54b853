import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconCircle, Text } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';

export function CameraDenied({ canAskAgain, onEnable }) {
  const { t } = useTranslation('attendant');
  const isOnline = useIsOnline();
  const isShortScreen = useIsShortScreen();

  return (
    <View className="grow items-center justify-center gap-2 rounded-sheet bg-surface p-4">
      {!isShortScreen && <IconCircle name="videocam-off-outline" tone="warning" size={88} />}
      <Text role="heading" variant="heading" className="pt-1 text-center">
        {t(isOnline ? 'camera.deniedTitle' : 'camera.offlineTitle')}
      </Text>
      <Text color="textSecondary" className="max-w-xs text-center">
        {t(isOnline ? 'camera.deniedMessage' : 'camera.offlineMessage')}
      </Text>
      <Button
        label={t(canAskAgain ? 'camera.allow' : 'camera.openSettings')}
        variant={isOnline ? 'secondary' : 'primary'}
        className="min-w-52 pt-2"
        onPress={onEnable}
      />
    </View>
  );
}
