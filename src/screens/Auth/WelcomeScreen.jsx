import { useNavigationState } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';

import {
  IconButton,
  Logo,
  OfflineBanner,
  Screen,
  SignedOutActionBanners,
  Text,
  TextLink,
} from '../../components';
import { selectPendingIdentity } from '../../features/Profile/pendingIdentitySlice';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { LanguageButton } from '../Profile/LanguageButton';
import { LegalLinks } from '../Profile/LegalLinks';
import { OtherSignInMethods, PendingIdentityBanner } from '../Profile/OtherSignInMethods';
import { PhoneSignInForm } from './PhoneSignInForm';
import { SessionEndNotice, useHasSessionEndNotice } from './SessionEndNotice';
import { WelcomeArtwork } from './WelcomeArtwork';

const MIN_HEIGHT_FOR_ARTWORK = 780;

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const hasNotice = useHasSessionEndNotice();
  const hasPendingIdentity = Boolean(useSelector(selectPendingIdentity));
  const isOpenedFromLink = useNavigationState((state) => state.routes[0].name !== 'Welcome');
  const { height, fontScale } = useWindowDimensions();
  // The introduction gives way so that the field and its button stay above the keyboard.
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasArtwork =
    !isKeyboardVisible && !hasNotice && height / fontScale >= MIN_HEIGHT_FOR_ARTWORK;

  return (
    <Screen frame="dark">
      <View className="flex-row flex-wrap items-center justify-between">
        <Logo hasName />
        <View className="ml-auto flex-row gap-3">
          <LanguageButton />
          {isOpenedFromLink && (
            <IconButton
              icon="close"
              label={t('actions.close')}
              onPress={() => navigation.goBack()}
            />
          )}
        </View>
      </View>
      {hasArtwork && <WelcomeArtwork />}
      {!isKeyboardVisible && (
        <Text role="heading" variant="display">
          {t('welcome.title')}
        </Text>
      )}
      <SessionEndNotice />
      <SignedOutActionBanners />
      {!hasPendingIdentity && <Text color="textSecondary">{t('welcome.instructions')}</Text>}
      <OfflineBanner message={t('welcome.offline')} />
      <PendingIdentityBanner />
      <PhoneSignInForm />
      <OtherSignInMethods />
      <View className="-mb-4 mt-auto items-center">
        <TextLink
          icon="location-outline"
          label={t('welcome.stations')}
          onPress={() => navigation.navigate('PublicStations')}
        />
        <LegalLinks />
      </View>
    </Screen>
  );
}
