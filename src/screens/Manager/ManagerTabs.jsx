import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '../../components';

// Above this, the four Ndebele labels do not fit in one row of a small phone.
const MAX_FONT_SCALE = 1.15;

/** One choice among `tabs`, each `{name, icon}`. A label is below its icon, so no tab is clipped. */
export function ManagerTabs({ tabs, value, onChange }) {
  const { t } = useTranslation('manager');

  function renderTab({ name, icon }) {
    const isSelected = name === value;
    const color = isSelected ? 'background' : 'textSecondary';
    return (
      <Pressable
        key={name}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(name)}
        className={`min-h-12 min-w-12 grow items-center justify-center rounded-field px-1 py-1 active:opacity-70 ${isSelected ? 'bg-text' : ''}`}
      >
        <Icon name={icon} size={20} color={color} />
        <Text variant="captionBold" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t(`tabs.${name}`)}
        </Text>
      </Pressable>
    );
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('tabs.label')}
      className="flex-row flex-wrap rounded-card bg-surface p-1"
    >
      {tabs.map(renderTab)}
    </View>
  );
}
