import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  ErrorBanner,
  ListCard,
  ListRow,
  OfflineBanner,
  QueryState,
  RemovalDialog,
  Screen,
  StaleDataBanner,
  Text,
  TextLink,
} from '../../components';
import { PROVIDER_BRANDS } from '../../constants/providerBrands';
import { linkProvider } from '../../features/Profile/signInFlows';
import { useSecurityStatus } from '../../features/Profile/useSecurityStatus';
import { useSignInFlow } from '../../features/Profile/useSignInFlow';
import { useSocialProviders } from '../../features/Profile/useSocialProviders';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useGetMeQuery } from '../../services/Auth/authApi';
import { useUnlinkIdentityMutation } from '../../services/Profile/signInMethodsApi';
import { formatPhone } from '../../utils/phone';
import { RestrictionBanner } from '../Security/RestrictionBanner';
import { ProviderLogo } from './ProviderLogo';

function ProviderRow({ provider, isLinked, isLinking, onLink }) {
  const { restriction, blockedProviders } = useSecurityStatus();
  const { t } = useTranslation('profile');
  const isOnline = useIsOnline();
  const [unlinkIdentity] = useUnlinkIdentityMutation();
  const [isUnlinking, setIsUnlinking] = useState(false);
  const names = { provider: t(`providers.${provider}`) };

  return (
    <>
      <ListRow
        title={names.provider}
        subtitle={
          isLinked ? t('methods.linked') : blockedProviders.includes(provider) && t('blocked')
        }
        leading={
          <ProviderLogo
            provider={provider}
            isLoading={isLinking}
            className="h-11 w-11 border border-border"
          />
        }
        trailing={
          <TextLink
            label={isLinked ? t('methods.unlink') : t('methods.link')}
            aria-label={isLinked ? t('methods.unlinkLabel', names) : t('methods.linkLabel', names)}
            color={isLinked ? 'danger' : 'accent'}
            className="justify-end"
            disabled={!isOnline || Boolean(restriction)}
            onPress={isLinked ? () => setIsUnlinking(true) : onLink}
          />
        }
      />
      {isUnlinking && (
        <RemovalDialog
          icon="unlink-outline"
          title={t('methods.unlinkTitle', names)}
          message={t('methods.unlinkMessage', names)}
          confirmLabel={t('methods.unlink')}
          successMessage={t('methods.unlinkedToast', names)}
          onRemove={() => unlinkIdentity(provider)}
          onClose={() => setIsUnlinking(false)}
        />
      )}
    </>
  );
}

function MethodList({ user: { phone, authProviders } }) {
  const { t } = useTranslation('profile');
  const availableProviders = useSocialProviders();
  const { runFlow, pendingName, error } = useSignInFlow();
  // An identity that was linked on another phone can be unlinked here.
  const providers = Object.keys(PROVIDER_BRANDS).filter(
    (provider) => authProviders.includes(provider) || availableProviders.includes(provider),
  );

  return (
    <>
      <Text color="textSecondary">{t('methods.introduction')}</Text>
      <RestrictionBanner isForSettings />
      <OfflineBanner />
      <ErrorBanner error={error} />
      <ListCard>
        <ListRow
          icon="chatbubble-outline"
          title={t('providers.phone')}
          subtitle={formatPhone(phone)}
          trailing={<Badge label={t('methods.alwaysOn')} />}
        />
        {providers.map((provider) => (
          <ProviderRow
            key={provider}
            provider={provider}
            isLinked={authProviders.includes(provider)}
            isLinking={pendingName === provider}
            onLink={() => runFlow(provider, linkProvider(provider))}
          />
        ))}
      </ListCard>
    </>
  );
}

export function SignInMethodsScreen() {
  const { t } = useTranslation('profile');
  const userQuery = useGetMeQuery();

  return (
    <Screen title={t('methods.title')}>
      <StaleDataBanner query={userQuery} />
      <QueryState query={userQuery}>{(user) => <MethodList user={user} />}</QueryState>
    </Screen>
  );
}
