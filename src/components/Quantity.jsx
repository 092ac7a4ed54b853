import { useTranslation } from 'react-i18next';

import { formatLitresNumber } from '../utils/litres';
import { Text } from './Text';

/** A large number of litres with a smaller `unit`, which is "L" by default. */
export function Quantity({ decilitres, unit, color = 'text', variant = 'quantity', ...props }) {
  const { t } = useTranslation();

  return (
    <Text variant={variant} color={color} {...props}>
      {formatLitresNumber(decilitres)}
      <Text
        variant={variant === 'quantity' ? 'heading' : 'section'}
        color={color}
        className="tracking-normal"
      >
        {' '}
        {unit ?? t('litres.unit')}
      </Text>
    </Text>
  );
}
