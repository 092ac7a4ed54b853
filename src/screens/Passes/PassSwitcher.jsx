import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { BottomSheet, Button, PassCard } from '../../components';
import { useServerTime } from '../../features/Clock/useServerTime';
import { isPassUsable } from '../../features/Passes/passStatus';
import { useGetCurrentPassesQuery } from '../../services/Passes/passesApi';

/** Renders only if the user has a usable pass other than `passId`. */
export function PassSwitcher({ passId, onSelect }) {
  const { t } = useTranslation('passes');
  const now = useServerTime();
  const { data: passes = [] } = useGetCurrentPassesQuery();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const usablePasses = passes.filter((pass) => isPassUsable(pass, now));

  function selectPass(pass) {
    setIsSheetVisible(false);
    onSelect(pass.id);
  }

  return (
    <>
      {usablePasses.some((pass) => pass.id !== passId) && (
        <Button
          label={t('code.switchPass')}
          variant="muted"
          icon="swap-horizontal"
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <BottomSheet
        title={t('code.choosePass')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        hasList
      >
        <FlatList
          data={usablePasses}
          keyExtractor={(pass) => pass.id}
          contentContainerClassName="gap-3"
          renderItem={({ item }) => (
            <PassCard
              pass={item}
              role="radio"
              isSelected={item.id === passId}
              onPress={selectPass}
            />
          )}
        />
      </BottomSheet>
    </>
  );
}
