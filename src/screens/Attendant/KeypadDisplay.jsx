import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '../../components';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsShortScreen, useIsShortWindow } from '../../hooks/useIsShortScreen';
import { getErrorText } from '../../utils/errorText';
import { formatLitres } from '../../utils/litres';

const LARGE_DIGITS = { fontSize: 76, lineHeight: 88 };
const MAX_LARGE_DIGIT_COUNT = 5;
// From this window height, LARGE_DIGITS fit at every text size.
const TALL_WINDOW_HEIGHT = 800;
// Larger text would push an error behind the keypad.
export const MAX_DISPLAY_FONT_SCALE = 1.2;

export function DisplayHint({ children }) {
  return (
    <Text
      color="textSecondary"
      maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
      className="shrink text-center"
    >
      {children}
    </Text>
  );
}

/** The number typed on a Keypad, above `errorText` or else `children`. */
export function KeypadDisplay({ label, text, unit, errorText, children }) {
  const isShortWindow = useIsShortWindow();
  const isShortScreen = useIsShortScreen();
  const isTallWindow = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
  const isLarge = (isTallWindow || !isShortScreen) && text.length <= MAX_LARGE_DIGIT_COUNT;
  useAnnouncement(errorText || (text && `${text} ${unit}`));

  return (
    <View className={`grow items-center justify-center ${isShortWindow ? '-my-3' : ''}`}>
      {!isShortScreen && <DisplayHint>{label}</DisplayHint>}
      <Text
        variant="quantity"
        color={text ? 'text' : 'textSecondary'}
        style={isLarge && LARGE_DIGITS}
        maxFontSizeMultiplier={1}
      >
        {text || '0'}
        <Text variant="title"> {unit}</Text>
      </Text>
      <View className="min-h-12 flex-row flex-wrap content-center items-center justify-center gap-x-1">
        {errorText ? (
          <Text
            role="alert"
            variant={isShortWindow ? 'secondaryBold' : 'bodyBold'}
            color="danger"
            maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
            className="shrink text-center"
          >
            {errorText}
          </Text>
        ) : (
          children
        )}
      </View>
    </View>
  );
}

/**
 * A KeypadDisplay that explains a problem or a rounding of `entry`, and otherwise shows `children`.
 * `limit` is the `{availableDecilitres, limitedBy}` that `entry` was read against.
 */
export function LitresDisplay({ entry, limit, error, children }) {
  const { t } = useTranslation('attendant');

  function describeError() {
    if (entry.problem === 'tooMany') {
      const litres = formatLitres(limit.availableDecilitres);
      return t(`record.tooMany.${limit.limitedBy}`, { litres });
    }
    return entry.problem === 'tooFew' ? t('record.tooFew') : error && getErrorText(error);
  }

  return (
    <KeypadDisplay
      label={t('record.litresLabel')}
      text={entry.text}
      unit={t('litres.unit')}
      errorText={describeError()}
    >
      {entry.isRounded ? (
        <DisplayHint>{t('record.rounded', { litres: formatLitres(entry.decilitres) })}</DisplayHint>
      ) : (
        children
      )}
    </KeypadDisplay>
  );
}
