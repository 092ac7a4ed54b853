import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Divider, Icon, Quantity, Text } from '../../components';
import { gradeColors } from '../../constants/theme';
import { useTheme } from '../../features/Theme/ThemeScope';
import { formatLitres } from '../../utils/litres';
import { formatPrice } from '../../utils/money';

// The width that a grade needs to stand beside another, at the default text size.
const MIN_COLUMN_WIDTH = 150;
// From here, a quantity has more than five characters.
const LONG_QUANTITY_DECILITRES = 10_000;

function GradeName({ grade }) {
  const { t } = useTranslation();
  const { accent, onLight } = gradeColors[grade];
  const color = useTheme().scheme === 'dark' ? accent : onLight;

  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="water" size={14} style={{ color }} />
      <Text variant="secondaryBold" className="shrink">
        {t(`grades.${grade}`)}
      </Text>
    </View>
  );
}

function Note({ children }) {
  return (
    <Text variant="secondary" color="textSecondary">
      {children}
    </Text>
  );
}

function selectQuantityVariant(decilitres, { isRow, isOnlyGrade }) {
  if (decilitres >= LONG_QUANTITY_DECILITRES) {
    return isRow ? 'display' : 'title';
  }
  return isOnlyGrade ? 'quantity' : 'display';
}

function Balance({ balance, price, isPriceStale, isHidden, isRow, isOnlyGrade }) {
  const { t } = useTranslation('passes');
  const { grade, decilitres, sharedDecilitres } = balance;
  const variant = selectQuantityVariant(decilitres, { isRow, isOnlyGrade });
  const notes = [
    price && t(isPriceStale ? 'home.lastPrice' : 'home.priceToday', { price: formatPrice(price) }),
    sharedDecilitres > 0 &&
      !isHidden &&
      t('home.shared', { litres: formatLitres(sharedDecilitres) }),
  ].filter(Boolean);
  const label = t('home.balanceLabel', {
    label: t(`grades.${grade}`),
    value: isHidden ? t('home.hidden') : formatLitres(decilitres),
  });
  const noteTexts = notes.map((note) => <Note key={note}>{note}</Note>);
  const quantity = isHidden ? (
    <Text variant={variant}>{t('home.maskedValue')}</Text>
  ) : (
    <Quantity decilitres={decilitres} variant={variant} />
  );

  return (
    <View
      accessible
      role="group"
      aria-label={[label, ...notes].join(', ')}
      className={isRow ? 'flex-row flex-wrap items-center justify-between gap-x-3' : 'flex-1'}
    >
      <View className="max-w-full">
        <GradeName grade={grade} />
        {isRow && noteTexts}
      </View>
      {quantity}
      {!isRow && noteTexts}
    </View>
  );
}

/** Each of `balances` with today's price: side by side where they fit, otherwise as rows. */
export function GradeBalances({ balances, prices, isPriceStale, isHidden }) {
  const { width, fontScale } = useWindowDimensions();
  const hasColumns = balances.length > 1 && balances.length * MIN_COLUMN_WIDTH * fontScale <= width;

  return (
    <View className={hasColumns ? 'flex-row gap-3' : 'gap-2'}>
      {balances.map((balance, index) => (
        <Fragment key={balance.grade}>
          {index > 0 && (hasColumns ? <View className="w-px bg-divider" /> : <Divider />)}
          <Balance
            balance={balance}
            price={prices?.find(({ grade }) => grade === balance.grade)?.pricePerLitre}
            isPriceStale={isPriceStale}
            isHidden={isHidden}
            isRow={!hasColumns}
            isOnlyGrade={balances.length === 1}
          />
        </Fragment>
      ))}
    </View>
  );
}

/** Today's price of each grade, for a user who holds no fuel. */
export function GradePrices({ prices, isStale }) {
  const { t } = useTranslation('passes');

  return (
    <View className="gap-2">
      <Note>{t(isStale ? 'home.lastPrices' : 'home.pricesToday')}</Note>
      <View className="flex-row flex-wrap justify-between gap-x-2 gap-y-2">
        {prices.map(({ grade, pricePerLitre }) => (
          <View key={grade} accessible>
            <GradeName grade={grade} />
            <Text variant="heading">{formatPrice(pricePerLitre)}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
