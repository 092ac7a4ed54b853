import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Text } from '../../components';
import { getOfflineStatus } from '../../features/Passes/passStatus';
import { useServerTime } from '../../hooks/useServerTime';
import { formatTime, formatWeekdayDate } from '../../utils/dates';
import { formatLitres, toDecilitres } from '../../utils/litres';

/** Says whether, until when and for how many litres a station with no connection accepts `pass`. */
export function OfflineStatus({ pass, limit }) {
  const { t } = useTranslation('passes');
  const status = getOfflineStatus(pass, useServerTime());
  const isReady = status === 'ready';
  const values = {
    day: formatWeekdayDate(pass.offlineValidUntil),
    time: formatTime(pass.offlineValidUntil),
    litres: formatLitres(Math.min(toDecilitres(pass.offlineCapLitres), limit ?? Infinity)),
  };

  return (
    <View className="items-center gap-1.5">
      <Badge
        tone={isReady ? 'accent' : 'warning'}
        icon={isReady ? 'shield-checkmark' : 'wifi'}
        label={t(`offlineStatus.${status}.title`, values)}
      />
      <Text variant="caption" color="textSecondary" className="text-center">
        {t(`offlineStatus.${status}.message`, values)}
      </Text>
    </View>
  );
}
