import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import {
  Badge,
  Banner,
  Card,
  FuelGauge,
  GradeSurface,
  Quantity,
  Text,
  UnansweredActionBanners,
} from '../../components';
import { gradeColors, spacing } from '../../constants/theme';
import { ThemeScope } from '../../features/Theme/ThemeScope';
import { useServerTime } from '../../hooks/useServerTime';
import { formatDate } from '../../utils/dates';
import { formatLitres, toDecilitres } from '../../utils/litres';
import { preventLineBreaks } from '../../utils/text';
import { PassCodes } from './PassCodes';

export const TICKET_HEIGHT = 460;

function TicketHeader({ pass, limit, isCompact }) {
  const { t } = useTranslation('passes');
  const remainingDecilitres = toDecilitres(pass.remainingLitres);
  const originalDecilitres = toDecilitres(pass.originalLitres);

  return (
    <GradeSurface
      grade={pass.grade}
      className={`rounded-t-card px-4 ${isCompact ? 'pt-1' : 'pb-3.5 pt-2'}`}
    >
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2 pb-1">
        <Quantity
          decilitres={remainingDecilitres}
          unit={t('detail.litresLeft')}
          color="onCharcoal"
        />
        {limit === null && !isCompact && (
          <Text variant="secondary" color="onCharcoal">
            {t('detail.summary', {
              litres: formatLitres(originalDecilitres),
              date: preventLineBreaks(formatDate(pass.expiresAt)),
            })}
          </Text>
        )}
        {limit !== null && (
          <Badge
            tone="warning"
            icon="speedometer-outline"
            label={t('passCodes:limit.upTo', { litres: formatLitres(limit) })}
            className="my-1.5 self-center"
          />
        )}
      </View>
      {!isCompact && (
        <FuelGauge
          fraction={remainingDecilitres / originalDecilitres}
          color={gradeColors[pass.grade].accent}
        />
      )}
    </GradeSurface>
  );
}

/** Says where an attendant has reserved `pass`. */
function ReservationBanner({ pass: { reservation } }) {
  const { t } = useTranslation('passCodes');
  const now = useServerTime();

  return reservation && Date.parse(reservation.expiresAt) > now ? (
    <Banner
      tone="accent"
      icon="water"
      title={t('fillingAt', { station: reservation.stationName })}
    />
  ) : null;
}

/**
 * An active pass with its codes. The QR code is at most `maxQrSize` points wide.
 * `isCompact` omits the expiry and the gauge.
 */
export function PassTicket({ pass, limit = null, maxQrSize, isCompact = false }) {
  const { width } = useWindowDimensions();

  return (
    <>
      {/* An unanswered replacement, merge or send may already have ended this code. */}
      <UnansweredActionBanners />
      <ReservationBanner pass={pass} />
      {/* Light in both themes, so that the white around the QR code has no edge for a scanner. */}
      <ThemeScope scheme="light" className="w-full">
        <Card isPadded={false}>
          <TicketHeader pass={pass} limit={limit} isCompact={isCompact} />
          <PassCodes
            pass={pass}
            limit={limit}
            size={Math.min(maxQrSize, width - 2 * spacing.page)}
          />
        </Card>
      </ThemeScope>
    </>
  );
}
