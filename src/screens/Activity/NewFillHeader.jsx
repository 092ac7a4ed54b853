import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeroHeader, IconButton, Quantity, SuccessMark, Text } from '../../components';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useGoBack } from '../../hooks/useGoBack';
import { useServerTime } from '../../hooks/useServerTime';
import { formatRelativeDateTime } from '../../utils/dates';
import { formatLitres, toDecilitres } from '../../utils/litres';

const CARD_OVERLAP = 36;

/** The green header of a fill that was just made. `children` is one card over its lower edge. */
export function NewFillHeader({ entry, children }) {
  const { t } = useTranslation('activity');
  const goBack = useGoBack();
  const now = useServerTime();
  const decilitres = toDecilitres(entry.litres);
  const grade = t(`grades.${entry.grade}`);
  const title = t('receipt.filled', { litres: formatLitres(decilitres), grade });
  useAnnouncement(title);

  return (
    <HeroHeader overlap={children ? CARD_OVERLAP : 0}>
      <View className="absolute left-5 top-2 z-10">
        <IconButton icon="close" variant="onPrimary" label={t('actions.close')} onPress={goBack} />
      </View>
      <View className={`items-center pt-4 ${children ? 'pb-1' : 'pb-6'}`}>
        <SuccessMark isSmall />
        <Quantity
          role="heading"
          aria-label={title}
          decilitres={decilitres}
          unit={`${t('litres.unit')} ${grade}`}
          color="onPrimary"
          className="pt-2 text-center"
        />
        <Text color="onPrimary" className="text-center">
          {entry.details.stationName} · {formatRelativeDateTime(entry.at, now)}
        </Text>
      </View>
      {children}
    </HeroHeader>
  );
}
