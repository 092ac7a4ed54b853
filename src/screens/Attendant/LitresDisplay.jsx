import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, TextLink } from '../../components';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsShortWindow } from '../../hooks/useIsShortScreen';
import { formatLitres, MIN_DECILITRES } from '../../utils/litres';

const LARGE_DIGITS = { fontSize: 76, lineHeight: 88 };
// Larger text would push an error behind the keypad.
const MAX_FONT_SCALE = 1.2;

/** The typed litres, above `errorText` or else what the fill leaves on the pass. */
export function LitresDisplay({ text, decilitres, pass, errorText, onUseAll }) {
  const { t } = useTranslation('attendant');
  const isShortWindow = useIsShortWindow();
  const { mode, availableDecilitres } = pass;
  // Offline, the device knows the pass's limit but not its balance.
  const isBalanceShown = mode === 'online' && decilitres > 0;
  const remainder = availableDecilitres - decilitres;
  const remainderKey =
    remainder > 0 && remainder < MIN_DECILITRES ? 'record.credited' : 'record.left';
  useAnnouncement(errorText || (text && `${text} ${t('litres.unit')}`));

  return (
    <View className={`grow items-center justify-center ${isShortWindow ? '-my-3' : ''}`}>
      {!isShortWindow && (
        <Text color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('record.litresLabel')}
        </Text>
      )}
      <Text
        variant="quantity"
        color={text ? 'text' : 'textSecondary'}
        style={!isShortWindow && LARGE_DIGITS}
        maxFontSizeMultiplier={1}
      >
        {text || '0'}
        <Text variant="title"> {t('litres.unit')}</Text>
      </Text>
      <View className="min-h-12 flex-row flex-wrap content-center items-center justify-center gap-x-1">
        {errorText ? (
          <Text
            role="alert"
            variant={isShortWindow ? 'secondaryBold' : 'bodyBold'}
            color="danger"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="shrink text-center"
          >
            {errorText}
          </Text>
        ) : (
          <>
            {isBalanceShown && (
              <Text color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {t(remainderKey, { litres: formatLitres(remainder) })} ·
              </Text>
            )}
            <TextLink
              label={t('record.useAll', { litres: formatLitres(availableDecilitres) })}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              onPress={onUseAll}
            />
          </>
        )}
      </View>
    </View>
  );
}
