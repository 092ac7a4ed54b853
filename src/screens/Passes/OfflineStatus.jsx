import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Text } from '../../components';
import { getOfflineStatus } from '../../features/Passes/passStatus';
import { useSecurityStatus } from '../../features/Profile/useSecurityStatus';
import { useServerTime } from '../../hooks/useServerTime';
import { authApi } from '../../services/Auth/authApi';
import { formatDateTime, formatTime, formatWeekdayDate } from '../../utils/dates';
import { formatLitres, formatVolume, toDecilitres } from '../../utils/litres';

/** Says why a token's offline cap is 0. The token can outlast the debt or the restriction. */
function useBlockedMessage() {
  const { t } = useTranslation('passes');
  const hasDebt = authApi.endpoints.getMe.useQueryState().data?.debts.length > 0;
  const { restriction } = useSecurityStatus();

  if (restriction && !hasDebt) {
    return t('offlineStatus.blocked.restriction', {
      litres: formatVolume(restriction.remainingLitres),
      time: formatDateTime(restriction.endsAt),
    });
  }
  return t(hasDebt ? 'offlineStatus.blocked.debt' : 'offlineStatus.blocked.message');
}

/** Says whether, until when and for how many litres a station with no connection accepts `pass`. */
export function OfflineStatus({ pass, limit }) {
  const { t } = useTranslation('passes');
  const status = getOfflineStatus(pass, useServerTime());
  const blockedMessage = useBlockedMessage();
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
        {status === 'blocked' ? blockedMessage : t(`offlineStatus.${status}.message`, values)}
      </Text>
    </View>
  );
}
