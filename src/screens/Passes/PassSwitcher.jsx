import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { BottomSheet, PassCard } from '../../components';

export function PassSwitcher({ passes, passId, isVisible, onSelect, onClose }) {
  const { t } = useTranslation('passes');

  return (
    <BottomSheet title={t('code.choosePass')} isVisible={isVisible} onClose={onClose} hasList>
      <FlatList
        data={passes}
        keyExtractor={(pass) => pass.id}
        contentContainerClassName="gap-3"
        renderItem={({ item }) => (
          <PassCard pass={item} role="radio" isSelected={item.id === passId} onPress={onSelect} />
        )}
      />
    </BottomSheet>
  );
}
