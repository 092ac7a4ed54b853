import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { GradeSurface, Text } from '../../components';
import { gradeColors } from '../../constants/theme';
import { useDevice } from '../../device/DeviceContext';
import { formatPrice } from '../../utils/money';

const TILE_CLASS = 'min-h-16 grow justify-center rounded-field px-2.5 py-2';

function GradeTile({ price: { grade, pricePerLitre, onSale }, isSelected, onPress }) {
  const { t } = useTranslation('purchases');
  const name = t(`grades.${grade}`);
  const caption = onSale
    ? t('perLitre', { price: formatPrice(pricePerLitre) })
    : t('buy.notOnSale');

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}, ${caption}`}
      disabled={!onSale}
      onPress={onPress}
      className="min-w-[30%] grow active:opacity-70"
    >
      {isSelected ? (
        <GradeSurface
          grade={grade}
          className={`${TILE_CLASS} border`}
          style={{ borderColor: gradeColors[grade].accent }}
        >
          <Text variant="bodyBold" color="onCharcoal">
            {name}
          </Text>
          <Text variant="secondary" style={{ color: gradeColors[grade].accent }}>
            {caption}
          </Text>
        </GradeSurface>
      ) : (
        <View
          className={`${TILE_CLASS} border border-border ${onSale ? 'bg-surface' : 'bg-surfaceMuted'}`}
        >
          <Text variant="bodyBold" color={onSale ? 'text' : 'textSecondary'}>
            {name}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {caption}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

export function GradePicker({ prices, selectedGrade, onSelect }) {
  const { t } = useTranslation('purchases');
  const { haptics } = useDevice();

  function selectGrade(grade) {
    haptics.notifySelection();
    onSelect(grade);
  }

  return (
    <View role="radiogroup" aria-label={t('buy.gradeLabel')} className="flex-row flex-wrap gap-2">
      {prices.map((price) => (
        <GradeTile
          key={price.grade}
          price={price}
          isSelected={price.grade === selectedGrade}
          onPress={() => selectGrade(price.grade)}
        />
      ))}
    </View>
  );
}
