import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../constants/theme';
import { IconButton } from './IconButton';
import { ModalFrame } from './ModalFrame';
import { Text } from './Text';

/**
 * With `hasList`, `children` bring their own FlatList. The sheet is as tall as its content, unless
 * `isFullHeight` keeps it still for a list that a search shortens.
 */
export function BottomSheet({
  title,
  isVisible,
  onClose,
  hasList = false,
  isFullHeight = false,
  footer,
  children,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <ModalFrame label={title} isVisible={isVisible} onClose={onClose} className="justify-end">
      <View
        className={`rounded-t-sheet bg-surface ${isFullHeight ? 'flex-1' : 'shrink'}`}
        style={{ paddingBottom: insets.bottom + spacing.card }}
      >
        <View className="flex-row items-center gap-3 px-5 pb-2 pt-4">
          <Text role="heading" variant="heading" className="flex-1">
            {title}
          </Text>
          <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
        </View>
        {hasList ? (
          <View className="shrink grow gap-3 px-5">{children}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-5">
            {children}
          </ScrollView>
        )}
        {footer && <View className="gap-2 px-5 pt-3">{footer}</View>}
      </View>
    </ModalFrame>
  );
}
