import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '../../components';
import { DELETE_KEY } from '../../features/Attendant/litresEntry';
import { useIsShortWindow } from '../../hooks/useIsShortScreen';

const ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', DELETE_KEY],
];

export function Keypad({ hasDecimalPoint = true, onKeyPress }) {
  const { t } = useTranslation('attendant');
  const isShortWindow = useIsShortWindow();
  const labels = { '.': t('record.decimalPoint'), [DELETE_KEY]: t('record.delete') };
  const gapClass = isShortWindow ? 'gap-1' : 'gap-2';

  return (
    <View className={gapClass}>
      {ROWS.map((row) => (
        <View key={row[0]} className={`flex-row ${gapClass}`}>
          {row.map((key) =>
            key === '.' && !hasDecimalPoint ? (
              <View key={key} className="flex-1" />
            ) : (
              <Pressable
                key={key}
                role="button"
                aria-label={labels[key] ?? key}
                onPress={() => onKeyPress(key)}
                className={`flex-1 items-center justify-center rounded-field bg-surfaceMuted active:opacity-60 ${isShortWindow ? 'h-12' : 'h-[58px]'}`}
              >
                {key === DELETE_KEY ? (
                  <Icon name="backspace-outline" />
                ) : (
                  <Text variant="title">{key}</Text>
                )}
              </Pressable>
            ),
          )}
        </View>
      ))}
    </View>
  );
}
