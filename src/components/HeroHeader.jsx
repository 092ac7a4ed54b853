import { View } from 'react-native';

/**
 * A green header that scrolls with the page: the first child of a Screen with no `title`.
 * The last of its `children` hangs `overlap` points below the green.
 */
export function HeroHeader({ overlap = 0, children }) {
  return (
    <View className="-mx-5 -mt-4 gap-3 px-5 pt-2">
      <View
        className="absolute inset-x-0 top-0 rounded-b-sheet bg-primary"
        style={{ bottom: overlap }}
      />
      {children}
    </View>
  );
}
