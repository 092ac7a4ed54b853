// Thunks that combine the server's challenge with a system prompt. Run them with `useSignInFlow`.
import { i18n } from '../../locales/i18n';
import { signInMethodsApi } from '../../services/Profile/signInMethodsApi';
import { signedIn } from '../../state/sessionSlice';
import { showToast } from '../../utils/toast';
import { identityVerified } from './pendingIdentitySlice';

/** Resolves to the response's body, or rejects with its ApiError. */
const callEndpoint = (name, body) => (dispatch) =>
  dispatch(signInMethodsApi.endpoints[name].initiate(body, { track: false })).unwrap();

const requestSocialCredential =
  (provider) =>
  async (dispatch, _getState, { device }) => {
    const { nonce } = await dispatch(callEndpoint('createNonce'));
    const credential = await device.socialSignIn.getCredential(provider, nonce);
    return credential && { provider, ...credential };
  };

export const signInWithProvider =
  (provider) =>
  async (dispatch, _getState, { device }) => {
    const credential = await dispatch(requestSocialCredential(provider));
    if (!credential) return;
    const body = { ...credential, deviceName: device.system.getDeviceName() };
    const { session, identityTicket } = await dispatch(
      callEndpoint('verifySocialCredential', body),
    );
    dispatch(session ? signedIn(session) : identityVerified({ provider, identityTicket }));
  };

export const linkProvider = (provider) => async (dispatch) => {
  const credential = await dispatch(requestSocialCredential(provider));
  if (!credential) return;
  await dispatch(callEndpoint('linkIdentity', credential));
  showLinkedToast(provider);
};

export const linkPendingIdentity =
  ({ provider, identityTicket }) =>
  async (dispatch) => {
    await dispatch(callEndpoint('redeemIdentityTicket', { identityTicket }));
    showLinkedToast(provider);
  };

export const signInWithPasskey =
  () =>
  async (dispatch, _getState, { device }) => {
    const { options } = await dispatch(callEndpoint('createPasskeySignInOptions'));
    const credential = await device.passkeys.getCredential(options);
    if (!credential) {
      const message = i18n.t('profile:welcome.noPasskeyHint');
      showToast({ type: 'info', title: i18n.t('profile:welcome.noPasskey'), message });
      return;
    }
    const body = { credential, deviceName: device.system.getDeviceName() };
    dispatch(signedIn(await dispatch(callEndpoint('verifyPasskey', body))));
  };

export const addPasskey =
  () =>
  async (dispatch, _getState, { device }) => {
    const { options } = await dispatch(callEndpoint('createPasskeyOptions'));
    const credential = await device.passkeys.createCredential(options);
    if (!credential) return;
    const label = device.system.getDeviceName() || i18n.t('profile:passkeys.defaultLabel');
    await dispatch(callEndpoint('registerPasskey', { credential, label }));
    showToast({ title: i18n.t('profile:passkeys.added') });
  };

function showLinkedToast(provider) {
  const providerName = i18n.t(`profile:providers.${provider}`);
  showToast({ title: i18n.t('profile:methods.linkedToast', { provider: providerName }) });
}
