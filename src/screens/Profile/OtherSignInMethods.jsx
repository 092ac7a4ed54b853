import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Banner, Button, ErrorBanner } from '../../components';
import { needsSupport } from '../../features/Auth/refusals';
import {
  identityDiscarded,
  selectPendingIdentity,
} from '../../features/Profile/pendingIdentitySlice';
import { signInWithPasskey, signInWithProvider } from '../../features/Profile/signInFlows';
import { useIsPasskeySupported } from '../../features/Profile/useIsPasskeySupported';
import { useSignInFlow } from '../../features/Profile/useSignInFlow';
import { useSocialProviders } from '../../features/Profile/useSocialProviders';
import { ProviderLogo } from './ProviderLogo';
import { SupportLink } from './SupportContacts';

function ProviderButton({ provider, isLoading, onPress }) {
  const { t } = useTranslation('profile');

  return (
    <Pressable
      role="button"
      aria-label={t('welcome.continueWith', { provider: t(`providers.${provider}`) })}
      aria-busy={isLoading}
      onPress={onPress}
      className="flex-1 active:opacity-70"
    >
      <ProviderLogo provider={provider} isLoading={isLoading} className="h-14" />
    </Pressable>
  );
}

/** Explains why Welcome asks for a number after a first social sign-in. */
export function PendingIdentityBanner() {
  const { t } = useTranslation('profile');
  const dispatch = useDispatch();
  const identity = useSelector(selectPendingIdentity);

  if (!identity) return null;
  return (
    <Banner
      tone="accent"
      title={t('welcome.pendingTitle')}
      message={t('welcome.pendingMessage', { provider: t(`providers.${identity.provider}`) })}
      actionLabel={t('actions.cancel')}
      onAction={() => dispatch(identityDiscarded())}
    />
  );
}

/** The social and passkey buttons at the bottom of Welcome. */
export function OtherSignInMethods() {
  const { t } = useTranslation('profile');
  const isPasskeySupported = useIsPasskeySupported();
  const providers = useSocialProviders();
  const pendingIdentity = useSelector(selectPendingIdentity);
  const { runFlow, pendingName, error } = useSignInFlow();

  if (pendingIdentity) return null;
  return (
    <View className="gap-2.5 pt-1">
      <ErrorBanner error={error} />
      {needsSupport(error) && <SupportLink className="-my-2" />}
      <View className="flex-row gap-2.5">
        {providers.map((provider) => (
          <ProviderButton
            key={provider}
            provider={provider}
            isLoading={pendingName === provider}
            onPress={() => runFlow(provider, signInWithProvider(provider))}
          />
        ))}
      </View>
      {isPasskeySupported && (
        <Button
          label={t('welcome.passkey')}
          variant="muted"
          icon="key-outline"
          onPress={() => runFlow('passkey', signInWithPasskey())}
        />
      )}
    </View>
  );
}
