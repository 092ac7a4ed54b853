import { useTranslation } from 'react-i18next';
import { Pressable, TextInput, View } from 'react-native';

import { ChipGroup, Icon, IconButton, SelectionMark, Text } from '../../components';
import { GRADES } from '../../constants/grades';
import { shadows } from '../../constants/theme';
import { useTheme } from '../../features/Theme/ThemeScope';

// Larger text would cut off the placeholder.
const MAX_SEARCH_FONT_SCALE = 1.6;

export function StationSearch({ value, onChange }) {
  const { t } = useTranslation('stations');
  const { colors, scheme } = useTheme();

  return (
    <View
      className="mx-5 min-h-14 flex-row items-center gap-2.5 rounded-full border border-border bg-surface pl-4 pr-1"
      style={shadows.raised}
    >
      <Icon name="search" color="textSecondary" />
      <TextInput
        aria-label={t('search.label')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={colors.textSecondary}
        keyboardAppearance={scheme}
        enterKeyHint="search"
        autoCorrect={false}
        maxLength={80}
        maxFontSizeMultiplier={MAX_SEARCH_FONT_SCALE}
        value={value}
        onChangeText={onChange}
        className="min-h-12 w-0 flex-1 font-jakarta-medium text-[16px]"
        style={{ color: colors.text }}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          variant="plain"
          label={t('search.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

export function GradeFilter({ value, onChange }) {
  const { t } = useTranslation('stations');

  return (
    <View className="px-5">
      <ChipGroup
        isSingleRow
        label={t('gradeFilter.label')}
        options={[undefined, ...GRADES].map((grade) => ({
          value: grade,
          label: t(grade ? `grades.${grade}` : 'gradeFilter.all'),
        }))}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}

export function OpenNowFilter({ stationCount, isChecked, onChange }) {
  const { t } = useTranslation('stations');

  return (
    <View className="-my-2 flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="secondaryBold" color="textSecondary">
        {t('count', { count: stationCount })}
      </Text>
      <Pressable
        role="switch"
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        className="min-h-12 flex-row items-center gap-2.5 active:opacity-60"
      >
        <Text variant="secondaryBold">{t('openNow')}</Text>
        <SelectionMark type="switch" isChecked={isChecked} />
      </Pressable>
    </View>
  );
}
