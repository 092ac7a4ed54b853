import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useDevice } from '../device/DeviceContext';
import { ThemeScope, useTheme } from '../features/Theme/ThemeScope';
import { IconButton } from './IconButton';
import { Text } from './Text';

const CORNERS_PATH =
  'M2 20V12A10 10 0 0 1 12 2H20M80 2H88A10 10 0 0 1 98 12V20' +
  'M98 80V88A10 10 0 0 1 88 98H80M20 98H12A10 10 0 0 1 2 88V80';

/** The camera's preview. The camera runs only while `isActive`. */
export function Viewfinder({ instruction, isActive, isTorchOn, onTorchChange, onScan }) {
  const { t } = useTranslation();
  const { QrScanner } = useDevice().camera;
  const { colors } = useTheme();

  return (
    <ThemeScope scheme="dark" className="min-h-52 grow overflow-hidden rounded-sheet">
      <View className="absolute inset-0 bg-surfaceMuted" />
      {isActive && (
        <QrScanner onScan={onScan} isTorchOn={isTorchOn} style={StyleSheet.absoluteFill} />
      )}
      <View className="grow items-center justify-center">
        <View className="absolute bottom-[8%] left-[16%] right-[16%] top-[14%]">
          <Svg width="100%" height="100%" viewBox="0 0 100 100" aria-hidden>
            <Path
              d={CORNERS_PATH}
              fill="none"
              stroke={colors.primary}
              strokeWidth={2.2}
              strokeLinecap="round"
            />
          </Svg>
        </View>
      </View>
      <View className="flex-row items-center gap-3 bg-backdrop py-2 pl-4 pr-2">
        <Text maxFontSizeMultiplier={1.3} className="flex-1">
          {instruction}
        </Text>
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          variant={isTorchOn ? 'onPrimary' : 'muted'}
          label={t(isTorchOn ? 'viewfinder.torchOff' : 'viewfinder.torchOn')}
          onPress={() => onTorchChange(!isTorchOn)}
        />
      </View>
    </ThemeScope>
  );
}
