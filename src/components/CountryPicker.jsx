import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { searchCountries } from '../utils/countries';
import { BottomSheet } from './BottomSheet';
import { Divider } from './Card';
import { ListRow } from './ListRow';
import { Text } from './Text';
import { TextField } from './TextField';

function CountryList({ selectedCode, onSelect }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  return (
    <>
      <TextField
        label={t('phone.countrySearch')}
        isLabelHidden
        placeholder={t('actions.search')}
        icon="search"
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
      <FlatList
        data={searchCountries(query)}
        keyExtractor={(country) => country.code}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Text color="textSecondary" className="py-6 text-center">
            {t('phone.noCountry')}
          </Text>
        }
        renderItem={({ item: { code, name, callingCode } }) => (
          <ListRow
            title={name}
            value={`+${callingCode}`}
            valueColor="textSecondary"
            control="radio"
            isChecked={code === selectedCode}
            onPress={() => onSelect(code)}
          />
        )}
      />
    </>
  );
}

/** A sheet of countries. `selectedCode` and the argument of `onSelect` are ISO 3166 codes. */
export function CountryPicker({ isVisible, onClose, ...props }) {
  const { t } = useTranslation();

  return (
    <BottomSheet
      title={t('phone.countryTitle')}
      isVisible={isVisible}
      onClose={onClose}
      hasList
      isFullHeight
    >
      <CountryList {...props} />
    </BottomSheet>
  );
}
