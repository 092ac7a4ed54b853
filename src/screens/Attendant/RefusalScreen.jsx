import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '../../components';
import { useDevice } from '../../device/DeviceContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getErrorText } from '../../utils/errorText';

// These refusals are about the connection, and say nothing against the pass.
const CONNECTION_CODES = ['offline_key_unknown', 'offline_not_allowed', 'offline_queue_full'];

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
      footer={<Button label={t('refusal.scanAgain')} icon="scan" onPress={onDone} />}
    >
      <EmptyState
        icon={needsConnection ? 'cloud-offline-outline' : 'hand-left-outline'}
        tone={needsConnection ? 'warning' : 'danger'}
        title={t(needsConnection ? 'refusal.connectionTitle' : 'refusal.title')}
        message={message}
      />
    </Screen>
  );
}

export function RefusalScreen({ navigation, route }) {
  return <Refusal error={route.params.error} onDone={navigation.goBack} />;
}
