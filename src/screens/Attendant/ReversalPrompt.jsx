import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Banner, Button, ErrorBanner, Text } from '../../components';
import { useDevice } from '../../device/DeviceContext';
import { reverseRedemption } from '../../features/Attendant/changeRedemption';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useHasUnansweredAction } from '../../hooks/useHasUnansweredAction';
import { showToast } from '../../utils/toast';

/** The confirmation of a reversal, as the content of a BottomSheet. */
export function ReversalPrompt({ record, onReversed, onCancel }) {
  const { t } = useTranslation('attendant');
  const dispatch = useDispatch();
  const { haptics } = useDevice();
  const [error, setError] = useState(null);
  const isUncharged = Boolean(record.conflictReason) && record.resolution !== 'charged';

  const [confirmReversal, isPending] = useAsyncAction(async () => {
    setError(null);
    const result = await dispatch(reverseRedemption(record));
    setError(result.error);
    if (!result.error) {
      haptics.notifySuccess();
      showToast({ title: t(record.passCode ? 'reversal.saved' : 'reversal.done') });
      onReversed();
    }
  });
  const isUnanswered = useHasUnansweredAction() && isPending;

  return (
    <View className="gap-3">
      <Text color="textSecondary">
        {t(isUncharged ? 'reversal.unchargedMessage' : 'reversal.message')}
      </Text>
      {isUnanswered && <Banner icon="hourglass-outline" message={t('userActions.unanswered')} />}
      <ErrorBanner error={error} />
      <Button label={t('reversal.confirm')} variant="danger" onPress={confirmReversal} />
      <Button
        label={t(isPending ? 'actions.close' : 'actions.cancel')}
        variant="secondary"
        onPress={onCancel}
      />
    </View>
  );
}
