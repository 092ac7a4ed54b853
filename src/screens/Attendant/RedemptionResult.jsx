import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { BottomSheet, Button, Screen, SuccessHeader, TextLink } from '../../components';
import { useDeviceTime } from '../../features/Attendant/deviceTime';
import { selectRecords } from '../../features/Attendant/redemptionLogSlice';
import { isConflict, isQueued, isReversible } from '../../features/Attendant/redemptionRecords';
import { ConflictNotice, RedemptionDetails } from './RedemptionDetails';
import { describeReversal } from './redemptionText';
import { ReversalPrompt } from './ReversalPrompt';

export function RedemptionResult({ id, remainingDecilitres, onDone }) {
  const { t } = useTranslation('attendant');
  const now = useDeviceTime();
  const record = useSelector((state) => selectRecords(state).find((row) => row.id === id));
  const [isReversing, setIsReversing] = useState(false);
  const cancelReversal = () => setIsReversing(false);

  // The log drops a record three days after its sync, even if this screen was left open.
  if (!record) {
    return <Screen frame="dark" footer={<Button label={t('result.next')} onPress={onDone} />} />;
  }
  const messages = { queued: t('result.savedMessage'), accepted: t('result.recordedMessage') };
  const conflictTitle = t(record.resolution ? 'result.conflict' : 'result.underReview');
  const details = <RedemptionDetails record={record} remainingDecilitres={remainingDecilitres} />;

  return (
    <Screen
      frame={isConflict(record) ? 'dark' : 'green'}
      title={isConflict(record) ? conflictTitle : undefined}
      back="none"
      footer={<Button label={t('result.next')} icon="scan" onPress={onDone} />}
    >
      {isConflict(record) ? (
        <>
          <ConflictNotice record={record} />
          {details}
        </>
      ) : (
        <SuccessHeader
          title={t(isQueued(record) ? 'result.saved' : 'result.recorded')}
          message={messages[record.status]}
        >
          {details}
        </SuccessHeader>
      )}
      {isReversible(record, now) && (
        <TextLink
          label={t('reversal.action')}
          icon="arrow-undo-outline"
          className="self-center"
          onPress={() => setIsReversing(true)}
        />
      )}
      <BottomSheet
        title={describeReversal(t, record)}
        isVisible={isReversing}
        onClose={cancelReversal}
      >
        <ReversalPrompt record={record} onReversed={onDone} onCancel={cancelReversal} />
      </BottomSheet>
    </Screen>
  );
}
