import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Card, HeroHeader, Icon, IconButton, Text } from '../../components';
import {
  balanceVisibilityToggled,
  selectIsBalanceHidden,
} from '../../features/Preferences/preferencesSlice';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useServerTime } from '../../hooks/useServerTime';
import { getDayPeriod } from '../../utils/dates';
import { formatLitres, sumRemainingDecilitres } from '../../utils/litres';
import { formatMoney, toCents } from '../../utils/money';
import { getFirstName, getInitials } from '../../utils/names';

const BALANCE_CARD_OVERLAP = 36;
// A longer value does not fit half of the card on a 320-wide phone.
const MAX_LARGE_VALUE_LENGTH = 7;

function Greeting({ displayName }) {
  const { t } = useTranslation('passes');
  const openTab = useOpenTab();
  const greeting = t(`home.greeting.${getDayPeriod(useServerTime())}`);

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('home.openProfile')}
        onPress={() => openTab('Profile')}
        className="h-12 w-12 items-center justify-center rounded-full bg-primaryTint active:opacity-60"
      >
        {displayName ? (
          <Text variant="section" color="onPrimary" maxFontSizeMultiplier={1.2}>
            {getInitials(displayName)}
          </Text>
        ) : (
          <Icon name="person-outline" color="onPrimary" />
        )}
      </Pressable>
      <View className="flex-1">
        {Boolean(displayName) && (
          <Text variant="secondary" color="onPrimary">
            {greeting}
          </Text>
        )}
        <Text
          role="heading"
          variant="heading"
          color="onPrimary"
          numberOfLines={displayName ? 1 : 2}
        >
          {displayName ? getFirstName(displayName) : greeting}
        </Text>
      </View>
    </>
  );
}

function Balance({ label, value, isHidden }) {
  const { t } = useTranslation('passes');
  const visibleValue = value ?? t('home.unknownValue');

  return (
    <View
      accessible
      role="group"
      aria-label={t('home.balanceLabel', {
        label,
        value: isHidden ? t('home.hidden') : visibleValue,
      })}
      className="flex-1 justify-between"
    >
      <Text variant="secondary" color="textSecondary">
        {label}
      </Text>
      <Text
        variant={visibleValue.length > MAX_LARGE_VALUE_LENGTH ? 'section' : 'title'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.4}
      >
        {isHidden ? t('home.maskedValue') : visibleValue}
      </Text>
    </View>
  );
}

/** The greeting and the balances. `user` and `passes` are undefined until they load. */
export function WalletHeader({ user, passes }) {
  const { t } = useTranslation('passes');
  const dispatch = useDispatch();
  const isHidden = useSelector(selectIsBalanceHidden);

  return (
    <HeroHeader overlap={BALANCE_CARD_OVERLAP}>
      <View className="flex-row items-center gap-3">
        <Greeting displayName={user?.displayName} />
        <IconButton
          icon={isHidden ? 'eye-off-outline' : 'eye-outline'}
          label={isHidden ? t('home.showBalances') : t('home.hideBalances')}
          variant="onPrimary"
          onPress={() => dispatch(balanceVisibilityToggled())}
        />
      </View>
      <Card className="flex-row gap-4">
        <Balance
          label={t('home.credit')}
          value={user && formatMoney(toCents(user.creditBalance))}
          isHidden={isHidden}
        />
        <View className="w-px bg-divider" />
        <Balance
          label={t('home.fuel')}
          value={passes && formatLitres(sumRemainingDecilitres(passes))}
          isHidden={isHidden}
        />
      </Card>
    </HeroHeader>
  );
}
