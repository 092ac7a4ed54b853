import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useDevice } from '../../device/DeviceContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { isAbortError } from '../../services/apiError';

/**
 * `runFlow(name, thunk)` runs one thunk of signInFlows at a time; `pendingName` is its `name`.
 * `error` is its ApiError, or has the code `promptErrorCode` if the system prompt failed.
 */
export function useSignInFlow(promptErrorCode = 'sign_in_prompt_failed') {
  const dispatch = useDispatch();
  const { crashReporter, haptics } = useDevice();
  const [flowName, setFlowName] = useState(null);
  const [error, setError] = useState(null);

  const [runFlow, isPending] = useAsyncAction(async (name, thunk) => {
    setFlowName(name);
    setError(null);
    try {
      await dispatch(thunk);
    } catch (flowError) {
      const isPromptError = flowError instanceof Error;
      if (!isPromptError && isAbortError(flowError)) return;
      haptics.notifyError();
      if (isPromptError) crashReporter.reportError(flowError);
      setError(isPromptError ? { code: promptErrorCode } : flowError);
    }
  });

  return { runFlow, pendingName: isPending ? flowName : null, error };
}
