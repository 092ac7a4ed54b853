import { useTranslation } from 'react-i18next';

import { GRADES } from '../constants/grades';
import { ListCard } from './Card';
import { ListRow } from './ListRow';

/** A switch for each grade, on for those in `grades`. `onChange` gets `{grade, inStock}`. */
export function StockSwitches({ grades, disabled, onChange }) {
  const { t } = useTranslation('stations');

  function renderRow(grade) {
    const inStock = grades.includes(grade);
    return (
      <ListRow
        key={grade}
        icon={inStock ? 'water' : 'water-outline'}
        tone={inStock ? 'accent' : 'neutral'}
        title={t(`grades.${grade}`)}
        subtitle={t(inStock ? 'stock.in' : 'stock.out')}
        control="switch"
        isChecked={inStock}
        disabled={disabled}
        onPress={() => onChange({ grade, inStock: !inStock })}
      />
    );
  }

  return <ListCard>{GRADES.map(renderRow)}</ListCard>;
}
