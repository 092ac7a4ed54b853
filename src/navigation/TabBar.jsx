import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '../components';

const TAB_ICONS = {
  Passes: { selected: 'wallet', unselected: 'wallet-outline' },
  Buy: { selected: 'add-circle', unselected: 'add-circle-outline' },
  Stations: { selected: 'location', unselected: 'location-outline' },
  Activity: { selected: 'time', unselected: 'time-outline' },
  Profile: { selected: 'person', unselected: 'person-outline' },
};

function Tab({ name, isSelected, onPress }) {
  const { t } = useTranslation();
  const color = isSelected ? 'primary' : 'onCharcoalSecondary';

  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      className="flex-1 items-center gap-1 py-2.5 active:opacity-70"
    >
      <Icon
        name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']}
        size={24}
        color={color}
      />
      <Text
        variant={isSelected ? 'captionBold' : 'caption'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {t(`tabs.${name}`)}
      </Text>
    </Pressable>
  );
}

export function TabBar({ state, navigation, insets }) {
  function selectTab(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View role="tablist" className="flex-row bg-tabBar" style={{ paddingBottom: insets.bottom }}>
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          name={route.name}
          isSelected={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}
