import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button } from '../../components';
import { useDeviceTime } from '../../features/Attendant/deviceTime';
import { isChangeable, isReversed } from '../../features/Attendant/redemptionRecords';
import { ProblemNotices, RedemptionDetails } from './RedemptionDetails';
import { describeReversal } from './redemptionText';
import { ReversalPrompt } from './ReversalPrompt';

function ChangeButtons({ record, onCorrect, onReverse }) {
  const { t } = useTranslation('attendant');
  const isDisabled = !isChangeable(record, useDeviceTime());
  const disabledReason = t(record.isUnreadable ? 'fill.askSupport' : 'errors.change_period_over');

  return (
    <>
      <Button
        label={t('correction.action')}
        icon="create-outline"
        variant="secondary"
        disabled={isDisabled}
        onPress={onCorrect}
      />
      <Button
        label={t('reversal.action')}
        icon="arrow-undo-outline"
        variant="secondary"
        disabledReason={isDisabled ? disabledReason : null}
        onPress={onReverse}
      />
    </>
  );
}

export function RedemptionSheet({ record, onClose }) {
  const { t } = useTranslation('attendant');
  const navigation = useNavigation();
  const [isReversing, setIsReversing] = useState(false);

  function openCorrection() {
    onClose();
    navigation.navigate('Correction', { id: record.id });
  }

  return (
    <BottomSheet
      title={isReversing ? describeReversal(t, record) : t('fill.title')}
      isVisible
      onClose={onClose}
    >
      {isReversing ? (
        <ReversalPrompt
          record={record}
          onReversed={onClose}
          onCancel={() => setIsReversing(false)}
        />
      ) : (
        <>
          <ProblemNotices record={record} />
          <RedemptionDetails record={record} isOutlined />
          {!isReversed(record) && (
            <ChangeButtons
              record={record}
              onCorrect={openCorrection}
              onReverse={() => setIsReversing(true)}
            />
          )}
        </>
      )}
    </BottomSheet>
  );
}
