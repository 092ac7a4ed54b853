import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Card, FuelGauge, GradeSurface, QrCode, Quantity, Text } from '../../components';
import { gradeColors, spacing } from '../../constants/theme';
import { ThemeScope } from '../../features/Theme/ThemeScope';
import { formatDate } from '../../utils/dates';
import { formatLitres, toDecilitres } from '../../utils/litres';
import { formatShortCode } from '../../utils/shortCode';
import { preventLineBreaks } from '../../utils/text';
import { OfflineStatus } from './OfflineStatus';

export const TICKET_HEIGHT = 460;

function TicketHeader({ pass }) {
  const { t } = useTranslation('passes');
  const remainingDecilitres = toDecilitres(pass.remainingLitres);
  const originalDecilitres = toDecilitres(pass.originalLitres);

  return (
    <GradeSurface grade={pass.grade} className="rounded-t-card px-4 pb-3.5 pt-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2 pb-1">
        <Quantity
          decilitres={remainingDecilitres}
          unit={t('detail.litresLeft')}
          color="onCharcoal"
        />
        <Text variant="secondary" color="onCharcoal">
          {t('detail.summary', {
            litres: formatLitres(originalDecilitres),
            date: preventLineBreaks(formatDate(pass.expiresAt)),
          })}
        </Text>
      </View>
      <FuelGauge
        fraction={remainingDecilitres / originalDecilitres}
        color={gradeColors[pass.grade].accent}
      />
    </GradeSurface>
  );
}

/** An active pass with its QR code, at most `maxQrSize` points wide, and its short code. */
export function PassTicket({ pass, maxQrSize }) {
  const { t } = useTranslation('passes');
  const { width } = useWindowDimensions();

  return (
    // Light in both themes, so that the white around the QR code has no edge for a scanner to find.
    <ThemeScope scheme="light" className="w-full">
      <Card isPadded={false}>
        <TicketHeader pass={pass} />
        <QrCode
          value={pass.offlineToken}
          size={Math.min(maxQrSize, width - 2 * spacing.page)}
          label={t('code.qrLabel')}
        />
        <View className="gap-2 px-3 pb-4">
          <Text
            variant="title"
            selectable
            accessibilityLabel={t('code.shortCodeLabel', {
              characters: [...pass.shortCode].join(' '),
            })}
            className="text-center"
            style={{ letterSpacing: 2 }}
          >
            {formatShortCode(pass.shortCode)}
          </Text>
          <OfflineStatus pass={pass} />
        </View>
      </Card>
    </ThemeScope>
  );
}
