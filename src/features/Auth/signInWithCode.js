import { isAbortError } from '../../services/apiError';
import { authApi } from '../../services/Auth/authApi';
import { selectLanguage } from '../Preferences/preferencesSlice';
import { describeDevice } from './describeDevice';

/** A thunk that resolves to `{error}` if the code is refused. `sessionListeners` signs in. */
export const signInWithCode =
  (phone, code) =>
  async (dispatch, getState, { device }) => {
    const language = selectLanguage(getState());
    const body = { phone, code, language, ...(await describeDevice(device)) };
    const { error } = await dispatch(authApi.endpoints.verifyOtp.initiate(body, { track: false }));
    return isAbortError(error) ? {} : { error };
  };
