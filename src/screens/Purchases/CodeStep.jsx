import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { Button, Card, Text } from '../../components';
import { useDevice } from '../../device/DeviceContext';
import { useIsShortWindow } from '../../hooks/useIsShortScreen';
import { showToast } from '../../utils/toast';
import { PaidButton } from './PaidButton';
import { PendingPayment } from './PendingPayment';

const QR_SIZE = 176;
const SMALL_QR_SIZE = 104;

/** '700000001' -> '700 000 001' */
function groupDigits(code) {
  return code.replace(/(\d{3})(?=\d)/g, '$1 ');
}

export function CodeStep({ purchase }) {
  const { t } = useTranslation('purchases');
  const { system } = useDevice();
  const { code, qrImage, url } = purchase.nextAction;
  const qrSize = useIsShortWindow() ? SMALL_QR_SIZE : QR_SIZE;

  function openInnBucks() {
    return system
      .openUrl(url)
      .catch(() =>
        showToast({ type: 'info', title: t('code.noApp.title'), message: t('code.noApp.message') }),
      );
  }

  return (
    <PendingPayment
      purchase={purchase}
      title={t('code.title')}
      message={t('code.message')}
      footer={<Button label={t('code.openApp')} icon="open-outline" onPress={openInnBucks} />}
    >
      <Card className="items-center gap-2">
        <Text variant="display" selectable style={{ letterSpacing: 2 }}>
          {groupDigits(code)}
        </Text>
        {qrImage && (
          <View className="rounded-field bg-qrBackground p-2">
            <Image
              accessible
              accessibilityLabel={t('code.qrLabel')}
              source={{ uri: `data:image/png;base64,${qrImage}` }}
              style={{ width: qrSize, height: qrSize }}
            />
          </View>
        )}
      </Card>
      <PaidButton purchase={purchase} />
    </PendingPayment>
  );
}
