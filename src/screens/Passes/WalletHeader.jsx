import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { HeroHeader, IconButton, Text, UserInitials } from '../../components';
import { spacing } from '../../constants/theme';
import {
  balanceVisibilityToggled,
  selectIsBalanceHidden,
} from '../../features/Preferences/preferencesSlice';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useServerTime } from '../../hooks/useServerTime';
import { getDayPeriod } from '../../utils/dates';
import { formatAmount } from '../../utils/money';
import { getFirstName } from '../../utils/names';

const HEADER_HEIGHT_BEHIND_CARD = 52;
// On a narrower screen the greeting needs the avatar's room.
const MIN_WIDTH_FOR_AVATAR = 375;
const MAX_FONT_SCALE_FOR_ONE_ROW = 1.3;

function Avatar({ displayName }) {
  const { t } = useTranslation('passes');
  const openTab = useOpenTab();

  return (
    <Pressable
      role="button"
      aria-label={t('home.openProfile')}
      onPress={() => openTab('Profile')}
      className="h-12 w-12 items-center justify-center rounded-full bg-primaryTint active:opacity-60"
    >
      <UserInitials displayName={displayName} />
    </Pressable>
  );
}

function Greeting({ displayName, className }) {
  const { t } = useTranslation('passes');
  const greeting = t(`home.greeting.${getDayPeriod(useServerTime())}`);

  return (
    <View className={className}>
      {Boolean(displayName) && (
        <Text variant="secondary" color="onPrimary" numberOfLines={1}>
          {greeting}
        </Text>
      )}
      <Text
        role="heading"
        variant={displayName ? 'heading' : 'bodyBold'}
        color="onPrimary"
        numberOfLines={displayName ? 1 : 2}
      >
        {displayName ? getFirstName(displayName) : greeting}
      </Text>
    </View>
  );
}

function CreditBalance({ user, isHidden, className }) {
  const { t } = useTranslation('passes');
  const amount = user ? formatAmount(user.creditBalance) : t('home.unknownValue');
  const label = t('home.credit');

  return (
    <View
      accessible
      role="group"
      aria-label={t('home.balanceLabel', { label, value: isHidden ? t('home.hidden') : amount })}
      className={`min-h-12 justify-center rounded-sheet bg-primaryTint px-3.5 py-1.5 ${className}`}
    >
      <Text variant="caption" color="onPrimary">
        {label}
      </Text>
      <Text variant="bodyBold" color="onPrimary" className="-mt-0.5">
        {isHidden ? t('home.maskedValue') : amount}
      </Text>
    </View>
  );
}

/** The greeting and the credit, with one card of `children` over their lower edge. */
export function WalletHeader({ user, children }) {
  const { t } = useTranslation('passes');
  const dispatch = useDispatch();
  const isHidden = useSelector(selectIsBalanceHidden);
  const { width, fontScale } = useWindowDimensions();
  const isOneRow = fontScale <= MAX_FONT_SCALE_FOR_ONE_ROW;

  return (
    <View>
      <HeroHeader>
        <View
          className="flex-row flex-wrap items-center gap-2"
          style={{ paddingBottom: spacing.gap + (children ? HEADER_HEIGHT_BEHIND_CARD : 0) }}
        >
          {isOneRow && width >= MIN_WIDTH_FOR_AVATAR && <Avatar displayName={user?.displayName} />}
          <Greeting displayName={user?.displayName} className={isOneRow ? 'flex-1' : 'w-full'} />
          <CreditBalance user={user} isHidden={isHidden} className={isOneRow ? '' : 'flex-1'} />
          <IconButton
            icon={isHidden ? 'eye-off-outline' : 'eye-outline'}
            label={isHidden ? t('home.showBalances') : t('home.hideBalances')}
            variant="onPrimary"
            onPress={() => dispatch(balanceVisibilityToggled())}
          />
        </View>
      </HeroHeader>
      {children && <View style={{ marginTop: -HEADER_HEIGHT_BEHIND_CARD }}>{children}</View>}
    </View>
  );
}
