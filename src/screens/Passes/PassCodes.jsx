import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button, IconCircle, QrCode, Spinner, Text } from '../../components';
import { registerDeviceKey } from '../../features/PassCodes/deviceKey';
import { REDRAW_INTERVAL_MS, useOwnerCodes } from '../../features/PassCodes/useOwnerCodes';
import { useScreenCaptureBlock } from '../../features/PassCodes/useScreenCaptureBlock';
import { useCountdown } from '../../hooks/useCountdown';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatShortCode } from '../../utils/shortCode';
import { OfflineStatus } from './OfflineStatus';

// Four modules on each side of a version 11 code, which has 61.
const QR_MARGIN_RATIO = 4 / (61 + 8);

function RedrawCountdown() {
  const { t } = useTranslation('passCodes');
  const [secondsLeft] = useCountdown(REDRAW_INTERVAL_MS / 1000);

  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <View className={`h-2 w-2 rounded-full bg-accent ${secondsLeft % 2 ? 'opacity-30' : ''}`} />
      <Text variant="captionBold" color="accent" className="shrink">
        {t('live', { seconds: Math.max(secondsLeft, 1) })}
      </Text>
    </View>
  );
}

/** `codes` is undefined until they are signed, and the text keeps its height meanwhile. */
function ShortCode({ codes }) {
  const { t } = useTranslation('passes');

  return (
    <View className="gap-0.5">
      <Text
        variant="title"
        accessibilityLabel={
          codes && t('code.shortCodeLabel', { characters: [...codes.shortCode].join(' ') })
        }
        className="text-center"
        style={{ letterSpacing: 2 }}
      >
        {codes ? formatShortCode(codes.shortCode) : ' '}
      </Text>
      {codes?.isLive !== false && <RedrawCountdown key={codes?.qrText} />}
    </View>
  );
}

/** Shown from sign-in until the phone has a token that names its key. */
function CodeSetup({ size }) {
  const { t } = useTranslation('passCodes');
  const dispatch = useDispatch();
  const isOnline = useIsOnline();

  return (
    <View className="items-center justify-center gap-3 p-5" style={{ minHeight: size }}>
      {isOnline ? <Spinner size="large" /> : <IconCircle name="wifi" tone="warning" size={64} />}
      <Text color="textSecondary" className="text-center">
        {t(isOnline ? 'setup.pending' : 'setup.offline')}
      </Text>
      {isOnline && (
        <Button
          label={t('actions.retry')}
          variant="secondary"
          onPress={() => dispatch(registerDeviceKey())}
        />
      )}
    </View>
  );
}

/** The QR code of `pass`, `size` points wide, and its short code, for at most `limit` decilitres. */
export function PassCodes({ pass, limit, size }) {
  const { t } = useTranslation('passes');
  const codes = useOwnerCodes(pass, limit);
  useScreenCaptureBlock();

  if (codes === null) {
    return <CodeSetup size={size} />;
  }
  return (
    <>
      <View style={{ height: size }}>
        {codes && (
          <QrCode
            value={codes.qrText}
            size={size}
            marginRatio={QR_MARGIN_RATIO}
            label={t('code.qrLabel')}
          />
        )}
      </View>
      <View className="gap-3 px-3 pb-4">
        {codes?.shortCode !== null && <ShortCode codes={codes} />}
        {pass.offlineValidUntil && <OfflineStatus pass={pass} limit={limit} />}
      </View>
    </>
  );
}
