import { useDevice } from '../../device/DeviceContext';
import { useGetSocialProvidersQuery } from '../../services/Profile/signInMethodsApi';

/** The providers that both this phone and the server support; empty until the server answers. */
export function useSocialProviders() {
  const { socialSignIn } = useDevice();
  const { data: serverProviders = [] } = useGetSocialProvidersQuery();
  return socialSignIn.listProviders().filter((provider) => serverProviders.includes(provider));
}
