import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { fontSizes } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useGoBack } from '../hooks/useGoBack';
import { IconButton } from './IconButton';
import { Text } from './Text';

const MIN_WIDTH_FOR_LARGE_TITLE = 360;
// The header does not scroll, and larger text would truncate a station's name.
const MAX_TITLE_FONT_SIZE = 30;
const MAX_OVERLINE_FONT_SCALE = 1.5;
const BACK_BUTTONS = {
  arrow: { icon: 'arrow-back', labelKey: 'actions.back' },
  close: { icon: 'close', labelKey: 'actions.close' },
};

/** Takes Screen's props of the same names. `overline` is a small line above `title`. */
export function ScreenHeader({ title, overline, isGreen, back, onBack, action }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_LARGE_TITLE;
  const titleVariant = overline || isNarrow ? 'heading' : 'title';
  const [titleFontSize] = fontSizes[titleVariant];
  const buttonVariant = isGreen ? 'onPrimary' : 'muted';
  const backButton = BACK_BUTTONS[back];
  // Without a native header, and between the steps of one route, nothing else names the screen.
  useAnnouncement(title);

  return (
    <View className={`px-5 pt-2 ${isGreen ? 'rounded-b-sheet bg-primary pb-4' : ''}`}>
      <View className="min-h-12 flex-row items-center gap-3">
        {backButton && (
          <IconButton
            icon={backButton.icon}
            label={t(backButton.labelKey)}
            variant={buttonVariant}
            onPress={() => (onBack ?? goBack)()}
          />
        )}
        <View className="flex-1">
          {Boolean(overline) && (
            <Text
              variant="secondary"
              color={isGreen ? 'onPrimary' : 'textSecondary'}
              maxFontSizeMultiplier={MAX_OVERLINE_FONT_SCALE}
            >
              {overline}
            </Text>
          )}
          <Text
            role="heading"
            variant={titleVariant}
            color={isGreen ? 'onPrimary' : 'text'}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SIZE / titleFontSize}
            numberOfLines={2}
          >
            {title}
          </Text>
        </View>
        {action && <IconButton variant={buttonVariant} {...action} />}
      </View>
    </View>
  );
}
