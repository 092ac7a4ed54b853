import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button, ErrorBanner, Text } from '../../components';
import { useDevice } from '../../device/DeviceContext';
import { reverseRedemption } from '../../features/Attendant/changeRedemption';
import { isConflict } from '../../features/Attendant/redemptionRecords';
import { showToast } from '../../utils/toast';

/** The confirmation of a reversal, as the content of a BottomSheet. */
export function ReversalPrompt({ record, onReversed, onCancel }) {
  const { t } = useTranslation('attendant');
  const dispatch = useDispatch();
  const { haptics } = useDevice();
  const [error, setError] = useState(null);
  const isUncharged = isConflict(record) && record.resolution !== 'charged';

  async function confirmReversal() {
    const result = await dispatch(reverseRedemption(record));
    setError(result.error);
    if (!result.error) {
      haptics.notifySuccess();
      showToast({ title: t(record.passCode ? 'reversal.saved' : 'reversal.done') });
      onReversed();
    }
  }

  return (
    <View className="gap-3">
      <Text color="textSecondary">
        {t(isUncharged ? 'reversal.unchargedMessage' : 'reversal.message')}
      </Text>
      <ErrorBanner error={error} />
      <Button label={t('reversal.confirm')} variant="danger" onPress={confirmReversal} />
      <Button label={t('actions.cancel')} variant="secondary" onPress={onCancel} />
    </View>
  );
}
