import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useGoBack } from '../hooks/useGoBack';
import { IconButton } from './IconButton';
import { Text } from './Text';

const MIN_WIDTH_FOR_LARGE_TITLE = 360;
const BACK_BUTTONS = {
  arrow: { icon: 'arrow-back', labelKey: 'actions.back' },
  close: { icon: 'close', labelKey: 'actions.close' },
};

/** Takes Screen's props of the same names. `overline` is a small line above `title`. */
export function ScreenHeader({ title, overline, isGreen, back, onBack, action }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_LARGE_TITLE;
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
            <Text variant="secondary" color={isGreen ? 'onPrimary' : 'textSecondary'}>
              {overline}
            </Text>
          )}
          <Text
            role="heading"
            variant={overline || isNarrow ? 'heading' : 'title'}
            color={isGreen ? 'onPrimary' : 'text'}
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
