import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button, OTP_LENGTH, Screen, TextLink } from '../../components';
import { useDevice } from '../../device/DeviceContext';
import { useRequestSignInCode } from '../../features/Auth/codeRequests';
import { signInWithCode } from '../../features/Auth/signInWithCode';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { CodeEntry } from './CodeEntry';

/** `route.params` is a SentCode. */
export function VerifyCodeScreen({ navigation, route }) {
  const { t } = useTranslation('auth');
  const dispatch = useDispatch();
  const { haptics } = useDevice();
  const requestCode = useRequestSignInCode();
  const entryRef = useRef(null);
  const [code, setCode] = useState('');
  const [error, setError] = useState(null);

  const [verifyCode, isVerifying] = useAsyncAction(async (enteredCode) => {
    const result = await dispatch(signInWithCode(route.params.phone, enteredCode));
    if (result.error) {
      haptics.notifyError();
      entryRef.current?.clear();
      setError(result.error);
    }
  });

  function changeCode(text) {
    setCode(text);
    setError(null);
  }

  return (
    <Screen
      frame="dark"
      title={t('verify.title')}
      footer={
        <Button
          label={t('verify.submit')}
          requiresConnection
          isLoading={isVerifying}
          disabled={code.length < OTP_LENGTH}
          onPress={() => verifyCode(code)}
        />
      }
    >
      <CodeEntry
        ref={entryRef}
        sentCode={route.params}
        error={error}
        requestCode={requestCode}
        onResent={navigation.setParams}
        onChange={changeCode}
        onFilled={verifyCode}
      >
        <TextLink label={t('verify.changeNumber')} onPress={() => navigation.goBack()} />
      </CodeEntry>
    </Screen>
  );
}
