import { StatusBar } from 'expo-status-bar';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A full-screen notice outside the navigator, where Screen cannot be used. `children` are actions. */
export function StandaloneScreen({ icon, title, message, children }) {
  const insets = useSafeAreaInsets();

  return (
    <ScrollView bounces={false} className="flex-1 bg-background" contentContainerClassName="grow">
      <StatusBar style="dark" />
      <View
        className="grow items-center justify-center gap-2 rounded-b-sheet bg-primary px-5 pb-6"
        style={{ paddingTop: insets.top + spacing.page }}
      >
        <View className="mb-3 h-24 w-24 items-center justify-center rounded-full bg-charcoal">
          <Icon name={icon} size={48} color="primary" />
        </View>
        <Text role="heading" variant="title" color="onPrimary" className="text-center">
          {title}
        </Text>
        <Text color="onPrimary" className="max-w-xs text-center">
          {message}
        </Text>
      </View>
      <View className="gap-2.5 px-5 pt-5" style={{ paddingBottom: insets.bottom + spacing.card }}>
        {children}
      </View>
    </ScrollView>
  );
}
