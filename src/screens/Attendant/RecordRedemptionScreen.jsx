import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button, DiscardGuard, Screen } from '../../components';
import { useDevice } from '../../device/DeviceContext';
import { applyKey, validateEntry } from '../../features/Attendant/litresEntry';
import { recordRedemption } from '../../features/Attendant/recordRedemption';
import { useStation } from '../../features/Attendant/useStation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getErrorText } from '../../utils/errorText';
import { formatLitres, toLitresInput } from '../../utils/litres';
import { Keypad } from './Keypad';
import { LitresDisplay } from './LitresDisplay';
import { RedemptionResult } from './RedemptionResult';
import { Refusal } from './RefusalScreen';
import { RefusedRedemptionDialog } from './RefusedRedemptionDialog';
import { VerifiedPassCard } from './VerifiedPassCard';

function RedemptionForm({ id, pass, onFinished }) {
  const { t } = useTranslation('attendant');
  const dispatch = useDispatch();
  const { haptics } = useDevice();
  const { stationId } = useStation();
  const [text, setText] = useState('');
  const [error, setError] = useState(null);
  const [refusal, setRefusal] = useState(null);
  const { decilitres, problem } = validateEntry(text, pass);

  const [submitRedemption, isSaving] = useAsyncAction(async ({ wasRefused }) => {
    const result = await dispatch(
      recordRedemption({ id, pass, decilitres, stationId, wasRefused }),
    );
    if (result.error || result.refusal) {
      haptics.notifyError();
      setError(result.error);
      setRefusal(result.refusal);
    } else {
      onFinished(result);
    }
  });

  function changeText(update) {
    if (!isSaving) {
      setText(update);
      setError(null);
    }
  }

  function describeError() {
    if (problem && problem !== 'empty') {
      return t(`record.${problem}`, { litres: formatLitres(pass.availableDecilitres) });
    }
    return error && getErrorText(error);
  }

  const confirmLabel = t('record.confirm', { litres: formatLitres(decilitres) });

  return (
    <Screen
      frame="dark"
      title={t('record.title')}
      back="close"
      footer={
        <>
          <Keypad onKeyPress={(key) => changeText((current) => applyKey(current, key))} />
          <Button
            label={problem === 'empty' ? t('record.confirmEmpty') : confirmLabel}
            disabled={Boolean(problem)}
            isLoading={isSaving}
            onPress={() => submitRedemption({ wasRefused: false })}
          />
        </>
      }
    >
      <VerifiedPassCard pass={pass} />
      <LitresDisplay
        text={text}
        decilitres={decilitres}
        pass={pass}
        errorText={describeError()}
        onUseAll={() => changeText(toLitresInput(pass.availableDecilitres))}
      />
      {refusal && (
        <RefusedRedemptionDialog
          refusal={refusal}
          decilitres={decilitres}
          onReport={() => submitRedemption({ wasRefused: true })}
          onCancel={() => onFinished({ refusal })}
        />
      )}
      <DiscardGuard
        hasInput={problem !== 'empty'}
        isSaving={isSaving}
        icon="water-outline"
        title={t('record.discardTitle')}
        message={t('record.discardMessage')}
        confirmLabel={t('record.discard')}
        cancelLabel={t('record.keep')}
      />
    </Screen>
  );
}

export function RecordRedemptionScreen({ navigation, route }) {
  const { system } = useDevice();
  // One id for the whole form, so that no retry can record the fill twice.
  const [id] = useState(() => system.createUuid());
  const [result, setResult] = useState(null);

  if (result?.refusal) {
    return <Refusal error={result.refusal} onDone={navigation.goBack} />;
  }
  return result ? (
    <RedemptionResult
      id={id}
      remainingDecilitres={result.remainingDecilitres}
      onDone={navigation.goBack}
    />
  ) : (
    <RedemptionForm id={id} pass={route.params.pass} onFinished={setResult} />
  );
}
