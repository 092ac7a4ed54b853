// Thunks that combine the server's challenge with a system prompt. Run them with `useSignInFlow`.
// `sessionListeners` starts the session of a sign-in, and `profileListeners` stores a new identity.
import { i18n } from '../../locales/i18n';
import { securityApi } from '../../services/Profile/securityApi';
import { signInMethodsApi } from '../../services/Profile/signInMethodsApi';
import { showToast } from '../../utils/toast';
import { describeDevice } from '../Auth/describeDevice';

/** Resolves to the response's body, or rejects with its ApiError. */
const callEndpoint = (endpoint, body) => (dispatch) =>
  dispatch(endpoint.initiate(body, { track: false })).unwrap();

const { endpoints } = signInMethodsApi;

const requestSocialCredential =
  (provider) =>
  async (dispatch, _getState, { device }) => {
    const { nonce } = await dispatch(callEndpoint(endpoints.createNonce));
    const credential = await device.socialSignIn.getCredential(provider, nonce);
    return credential && { provider, ...credential };
  };

export const signInWithProvider =
  (provider) =>
  async (dispatch, _getState, { device }) => {
    const credential = await dispatch(requestSocialCredential(provider));
    if (!credential) return;
    const body = { ...credential, ...(await describeDevice(device)) };
    await dispatch(callEndpoint(endpoints.verifySocialCredential, body));
  };

export const linkProvider = (provider) => async (dispatch) => {
  const credential = await dispatch(requestSocialCredential(provider));
  if (!credential) return;
  await dispatch(callEndpoint(endpoints.linkIdentity, credential));
  showLinkedToast(provider);
};

export const linkPendingIdentity =
  ({ provider, identityTicket }) =>
  async (dispatch) => {
    await dispatch(callEndpoint(endpoints.redeemIdentityTicket, { identityTicket }));
    showLinkedToast(provider);
  };

/** Resolves to a passkey's assertion, or to null if the user chose none. */
export const requestPasskeyAssertion =
  () =>
  async (dispatch, _getState, { device }) => {
    const { options } = await dispatch(callEndpoint(endpoints.createPasskeySignInOptions));
    return device.passkeys.getCredential(options);
  };

export const signInWithPasskey =
  () =>
  async (dispatch, _getState, { device }) => {
    const credential = await dispatch(requestPasskeyAssertion());
    if (!credential) {
      const message = i18n.t('profile:welcome.noPasskeyHint');
      showToast({ type: 'info', title: i18n.t('profile:welcome.noPasskey'), message });
      return;
    }
    const body = { credential, ...(await describeDevice(device)) };
    await dispatch(callEndpoint(endpoints.verifyPasskey, body));
  };

export const liftRestrictionWithPasskey = () => async (dispatch) => {
  const credential = await dispatch(requestPasskeyAssertion());
  if (!credential) return;
  await dispatch(callEndpoint(securityApi.endpoints.approveWithPasskey, { credential }));
};

export const addPasskey =
  () =>
  async (dispatch, _getState, { device }) => {
    const { options } = await dispatch(callEndpoint(endpoints.createPasskeyOptions));
    const credential = await device.passkeys.createCredential(options);
    if (!credential) return;
    const label = device.system.getDeviceName() || i18n.t('profile:passkeys.defaultLabel');
    await dispatch(callEndpoint(endpoints.registerPasskey, { credential, label }));
    showToast({ title: i18n.t('profile:passkeys.added') });
  };

function showLinkedToast(provider) {
  const providerName = i18n.t(`profile:providers.${provider}`);
  showToast({ title: i18n.t('profile:methods.linkedToast', { provider: providerName }) });
}
