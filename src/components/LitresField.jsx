import { useTranslation } from 'react-i18next';

import { Text } from './Text';
import { TextField } from './TextField';

/** A TextField for litres. `value` is the typed text; read it with `parseLitres`. */
export function LitresField({ trailing, inputClassName = '', ...props }) {
  const { t } = useTranslation();

  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      inputClassName={`font-jakarta-bold ${inputClassName}`}
      trailing={
        <>
          <Text variant="section" className="-ml-1.5">
            {t('litres.unit')}
          </Text>
          {trailing}
        </>
      }
      {...props}
    />
  );
}
