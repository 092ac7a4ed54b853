import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, IconCircle, Screen, SuccessHeader, Text, TextLink } from '../../components';
import { useDeviceTime } from '../../features/Attendant/deviceTime';
import { hasProblem, isChangeable } from '../../features/Attendant/redemptionRecords';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { NextButton } from './NextButton';
import { ProblemNotices, RedemptionDetails } from './RedemptionDetails';
import { describeProblem, describeReversal, getProblemTone } from './redemptionText';
import { ReversalPrompt } from './ReversalPrompt';

function ProblemHeader({ record }) {
  const { t } = useTranslation('attendant');
  const isShortScreen = useIsShortScreen();
  const title = describeProblem(t, record);
  useAnnouncement(title);

  return (
    <View className={`items-center gap-3 ${isShortScreen ? '' : 'pb-3 pt-8'}`}>
      {!isShortScreen && <IconCircle name="alert" tone={getProblemTone(record)} size={80} />}
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
    </View>
  );
}

function ChangeLinks({ record, onReversed }) {
  const { t } = useTranslation('attendant');
  const navigation = useNavigation();
  const [isReversing, setIsReversing] = useState(false);
  const cancelReversal = () => setIsReversing(false);

  return (
    <View className="flex-row flex-wrap justify-center gap-x-5">
      <TextLink
        label={t('correction.action')}
        icon="create-outline"
        onPress={() => navigation.navigate('Correction', { id: record.id })}
      />
      <TextLink
        label={t('reversal.action')}
        icon="arrow-undo-outline"
        onPress={() => setIsReversing(true)}
      />
      <BottomSheet
        title={describeReversal(t, record)}
        isVisible={isReversing}
        onClose={cancelReversal}
      >
        <ReversalPrompt record={record} onReversed={onReversed} onCancel={cancelReversal} />
      </BottomSheet>
    </View>
  );
}

export function RedemptionResult({ record, onDone }) {
  const { t } = useTranslation('attendant');
  const now = useDeviceTime();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const messages = {
    queued: t(isOnline ? 'result.sendingMessage' : 'result.savedMessage'),
    accepted: t('result.recordedMessage'),
  };
  const titles = {
    queued: t('result.saved'),
    accepted: t('result.recorded'),
    reversed: t('reversal.done'),
  };

  return (
    <Screen
      frame={hasProblem(record) ? 'plain' : 'green'}
      back="none"
      footer={<NextButton isFocused={isFocused} onPress={onDone} />}
    >
      {hasProblem(record) ? (
        <>
          <ProblemHeader record={record} />
          <ProblemNotices record={record} />
          <RedemptionDetails record={record} />
        </>
      ) : (
        <SuccessHeader title={titles[record.status]} message={messages[record.status]}>
          <RedemptionDetails record={record} />
        </SuccessHeader>
      )}
      {isChangeable(record, now) && <ChangeLinks record={record} onReversed={onDone} />}
    </Screen>
  );
}
