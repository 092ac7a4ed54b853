import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, EmptyState, Icon, Screen, Text } from '../../components';
import { useDevice } from '../../device/DeviceContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getErrorText } from '../../utils/errorText';

// These refusals are about the connection, and say nothing against the pass.
const CONNECTION_CODES = ['offline_key_unknown', 'offline_not_allowed', 'offline_queue_full'];

function RefusalCard({ message }) {
  const { t } = useTranslation('attendant');

  return (
    <View className="grow items-center justify-center gap-3 rounded-sheet bg-danger p-5">
      <Icon name="hand-left" size={72} color="background" />
      <Text role="heading" variant="display" color="background" className="text-center">
        {t('refusal.title')}
      </Text>
      <Text variant="section" color="background" className="text-center">
        {message}
      </Text>
    </View>
  );
}

export function Refusal({ error, onDone }) {
  const { t } = useTranslation('attendant');
  const { haptics } = useDevice();
  const message = getErrorText(error);
  const needsConnection = CONNECTION_CODES.includes(error.code);
  useAnnouncement(message);

  useEffect(() => {
    haptics.notifyError();
  }, [haptics]);

  return (
    <Screen
      frame="plain"
      footer={
        <Button label={t('refusal.scanAgain')} icon="scan" variant="muted" onPress={onDone} />
      }
    >
      {needsConnection ? (
        <EmptyState
          icon="cloud-offline-outline"
          tone="warning"
          title={t('refusal.connectionTitle')}
          message={message}
        />
      ) : (
        <RefusalCard message={message} />
      )}
    </Screen>
  );
}

export function RefusalScreen({ navigation, route }) {
  return <Refusal error={route.params.error} onDone={navigation.goBack} />;
}
