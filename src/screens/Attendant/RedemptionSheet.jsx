import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button } from '../../components';
import { useDeviceTime } from '../../features/Attendant/deviceTime';
import { isReversed, isReversible } from '../../features/Attendant/redemptionRecords';
import { ConflictNotice, RedemptionDetails } from './RedemptionDetails';
import { describeReversal } from './redemptionText';
import { ReversalPrompt } from './ReversalPrompt';

export function RedemptionSheet({ record, onClose }) {
  const { t } = useTranslation('attendant');
  const now = useDeviceTime();
  const [isReversing, setIsReversing] = useState(false);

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
          <ConflictNotice record={record} />
          <RedemptionDetails record={record} isOutlined />
          {!isReversed(record) && (
            <Button
              label={t('reversal.action')}
              icon="arrow-undo-outline"
              variant="secondary"
              disabledReason={isReversible(record, now) ? null : t('errors.reversal_period_over')}
              onPress={() => setIsReversing(true)}
            />
          )}
        </>
      )}
    </BottomSheet>
  );
}
