import { useTranslation } from 'react-i18next';

import { formatLitresNumber } from '../utils/litres';
import { Text } from './Text';

/** A large number of litres with a smaller `unit`, which is "L" by default. */
export function Quantity({ decilitres, unit, color = 'text', className }) {
  const { t } = useTranslation();

  return (
    <Text variant="quantity" color={color} className={className}>
      {formatLitresNumber(decilitres)}
      <Text variant="heading" color={color} className="tracking-normal">
        {' '}
        {unit ?? t('litres.unit')}
      </Text>
    </Text>
  );
}
