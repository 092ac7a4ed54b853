import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, Chip, ChipGroup } from '../../components';
import { GRADES } from '../../constants/grades';
import { TYPE_FILTERS } from '../../features/Activity/filters';

/** A chip that opens a sheet of `choices`. An undefined `value` means all of them. */
function FilterMenu({ title, choices, value, getLabel, onChange }) {
  const [isOpen, setIsOpen] = useState(false);

  function selectChoice(choice) {
    setIsOpen(false);
    onChange(choice);
  }

  return (
    <>
      <Chip
        hasMenu
        label={getLabel(value)}
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet title={title} isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <ChipGroup
          label={title}
          options={[undefined, ...choices].map((choice) => ({
            value: choice,
            label: getLabel(choice),
          }))}
          value={value}
          hasTwoColumns
          onChange={selectChoice}
        />
      </BottomSheet>
    </>
  );
}

export function ActivityFilters({ filters, onChange }) {
  const { t } = useTranslation('activity');

  return (
    <View className="flex-row flex-wrap gap-2">
      <FilterMenu
        title={t('filters.typeTitle')}
        choices={Object.keys(TYPE_FILTERS)}
        value={filters.type}
        getLabel={(type) => t(`filters.types.${type ?? 'all'}`)}
        onChange={(type) => onChange({ type })}
      />
      <FilterMenu
        title={t('filters.gradeTitle')}
        choices={GRADES}
        value={filters.grade}
        getLabel={(grade) => t(grade ? `grades.${grade}` : 'filters.allGrades')}
        onChange={(grade) => onChange({ grade })}
      />
    </View>
  );
}
