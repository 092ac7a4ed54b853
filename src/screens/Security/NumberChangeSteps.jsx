import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorBanner, OTP_LENGTH, PhoneField, Screen, Text } from '../../components';
import { useRequestNumberCode } from '../../features/Auth/codeRequests';
import { usePhoneForm } from '../../features/Auth/usePhoneForm';
import { requestPasskeyAssertion } from '../../features/Profile/signInFlows';
import { useCanUsePasskey } from '../../features/Profile/useCanUsePasskey';
import { useSecurityStatus } from '../../features/Profile/useSecurityStatus';
import { useSignInFlow } from '../../features/Profile/useSignInFlow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { formatPhone } from '../../utils/phone';
import { preventLineBreaks } from '../../utils/text';
import { CodeEntry } from '../Auth/CodeEntry';
import { SupportLink } from '../Profile/SupportContacts';
import { Introduction } from './Introduction';
import { RestrictionBanner } from './RestrictionBanner';

const STEP_COUNT = 3;

function StepScreen({ stepNumber, ...props }) {
  const { t } = useTranslation('security');
  const overline = t('number.step', { number: stepNumber, total: STEP_COUNT });
  return <Screen title={t('number.title')} overline={overline} {...props} />;
}

export function NewNumberStep({ oldPhone, onSent }) {
  const { t } = useTranslation('security');
  const { restriction } = useSecurityStatus();
  const requestCode = useRequestNumberCode();
  const { fieldProps, sendCode, isSending } = usePhoneForm({
    requestCode: (phone) =>
      phone === oldPhone ? { error: { code: 'same_number' } } : requestCode(phone),
    onSent,
  });

  return (
    <StepScreen
      stepNumber={1}
      footer={
        <Button
          label={t('auth:welcome.sendCode')}
          requiresConnection
          disabled={Boolean(restriction)}
          isLoading={isSending}
          onPress={sendCode}
        />
      }
    >
      <RestrictionBanner isForSettings />
      <Text color="textSecondary">
        {t('number.introduction', { phone: preventLineBreaks(formatPhone(oldPhone)) })}
      </Text>
      <PhoneField label={t('number.newNumber')} {...fieldProps} />
      <SupportLink label={t('number.lostSim')} />
    </StepScreen>
  );
}

/** `onSubmit(code)` may resolve to `{error}`, which empties the field. Other props are CodeEntry's. */
export function CodeStep({ stepNumber, heading, onSubmit, onEdit, onBack, ...props }) {
  const { t } = useTranslation('security');
  const requestCode = useRequestNumberCode();
  const entryRef = useRef(null);
  const [code, setCode] = useState('');

  const [submitCode, isSubmitting] = useAsyncAction(async (enteredCode) => {
    const result = await onSubmit(enteredCode);
    if (result?.error) {
      entryRef.current?.clear();
    }
  });

  function changeCode(text) {
    setCode(text);
    if (text && !isSubmitting) onEdit();
  }

  return (
    <StepScreen
      stepNumber={stepNumber}
      onBack={onBack}
      footer={
        <Button
          label={t(stepNumber === STEP_COUNT ? 'number.submit' : 'number.next')}
          requiresConnection
          isLoading={isSubmitting}
          disabled={code.length < OTP_LENGTH}
          onPress={() => submitCode(code)}
        />
      }
    >
      <Text role="heading" variant="heading">
        {heading}
      </Text>
      <CodeEntry
        ref={entryRef}
        requestCode={requestCode}
        onChange={changeCode}
        onFilled={submitCode}
        {...props}
      />
    </StepScreen>
  );
}

export function OwnerProofStep({ oldPhone, error, onSent, onPasskey, onBack }) {
  const { t } = useTranslation('security');
  const canUsePasskey = useCanUsePasskey();
  const requestCode = useRequestNumberCode();
  const { runFlow, pendingName, error: flowError } = useSignInFlow();
  const phone = preventLineBreaks(formatPhone(oldPhone));

  async function sendCode() {
    const result = await requestCode(oldPhone);
    if (result.error) throw result.error;
    onSent(result.sentCode);
  }

  async function confirmWithPasskey(dispatch) {
    const credential = await dispatch(requestPasskeyAssertion());
    if (credential) await onPasskey(credential);
  }

  return (
    <StepScreen
      stepNumber={STEP_COUNT}
      onBack={onBack}
      footer={
        <>
          {canUsePasskey && (
            <Button
              label={t('usePasskey')}
              icon="key-outline"
              requiresConnection
              onPress={() => runFlow('passkey', confirmWithPasskey)}
            />
          )}
          <Button
            label={t('number.textOldNumber')}
            variant={canUsePasskey ? 'secondary' : 'primary'}
            requiresConnection
            onPress={() => runFlow('code', sendCode)}
          />
        </>
      }
    >
      <Introduction
        icon="shield-checkmark-outline"
        title={t('number.proofTitle')}
        message={t(canUsePasskey ? 'number.proofWithPasskey' : 'number.proofWithCode', { phone })}
      />
      {!pendingName && <ErrorBanner error={flowError ?? error} />}
      <SupportLink label={t('number.lostSim')} className="self-center" />
    </StepScreen>
  );
}
