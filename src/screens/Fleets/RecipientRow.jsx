import { View } from 'react-native';

import { ListRow, Text } from '../../components';
import { formatVolume } from '../../utils/litres';
import { getInitials } from '../../utils/names';
import { formatPhone } from '../../utils/phone';
import { preventLineBreaks } from '../../utils/text';

export function describeContact({ phone, plate }) {
  return [formatPhone(phone), plate].filter(Boolean).map(preventLineBreaks).join(' · ');
}

/** "Code by SMS · 077 123 4567" */
export function describeDelivery({ deliveryMethod, phone }, t) {
  const number = preventLineBreaks(formatPhone(phone));
  // A list that an earlier version cached has no `deliveryMethod` until it is fetched again.
  return deliveryMethod
    ? `${t(`fleets:delivery.${deliveryMethod}.label`)}\u00a0· ${number}`
    : number;
}

/** Empty for a driver without limits. */
export function describeLimits({ fillLimitLitres, dailyLimitLitres, requiresOdometer }, t) {
  const describeLimit = (key, litres) => litres && t(key, { litres: formatVolume(litres) });
  const limits = [
    describeLimit('fleets:limits.fill', fillLimitLitres),
    describeLimit('fleets:limits.daily', dailyLimitLitres),
    requiresOdometer && t('fleets:limits.odometer'),
  ];
  return limits.filter(Boolean).join(' · ');
}

function Avatar({ name }) {
  return (
    <View
      aria-hidden
      className="h-11 w-11 items-center justify-center rounded-full bg-accentSurface"
    >
      <Text variant="bodyBold" color="accent" maxFontSizeMultiplier={1.2}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

/** A ListRow, which gets the remaining props, for one person. */
export function RecipientRow({ recipient, ...props }) {
  return (
    <ListRow
      leading={<Avatar name={recipient.name} />}
      title={recipient.name}
      subtitle={describeContact(recipient)}
      {...props}
    />
  );
}
