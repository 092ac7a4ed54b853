import { useState } from 'react';

import { useDevice } from '../../device/DeviceContext';
import { parseCrockfordCode } from '../../features/Attendant/crockford';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getErrorText } from '../../utils/errorText';

/** The props of a CodeField and its Button. `submitCode(code)` resolves to `{error}`. */
export function useCodeForm({ invalidMessage, submitCode }) {
  const { haptics } = useDevice();
  const [text, setText] = useState('');
  const [errorText, setErrorText] = useState(null);

  const [submitForm, isSubmitting] = useAsyncAction(async () => {
    setErrorText(null);
    const code = parseCrockfordCode(text);
    const { error } = code ? await submitCode(code) : { error: { message: invalidMessage } };
    if (error) {
      haptics.notifyError();
      setErrorText(getErrorText(error));
    }
  });

  function changeText(nextText) {
    setText(nextText);
    setErrorText(null);
  }

  return {
    fieldProps: {
      value: text,
      error: errorText,
      onChangeText: changeText,
      onSubmitEditing: submitForm,
    },
    buttonProps: { isLoading: isSubmitting, onPress: submitForm },
  };
}
