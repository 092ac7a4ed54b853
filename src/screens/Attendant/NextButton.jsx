import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';

// "Next customer" appears under the finger that pressed Confirm, which may tap twice.
const SECOND_TAP_PERIOD_MS = 700;

export function NextButton({ onPress }) {
  const { t } = useTranslation('attendant');
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setIsEnabled(true), SECOND_TAP_PERIOD_MS);
    return () => clearTimeout(timeout);
  }, []);

  return <Button label={t('result.next')} icon="scan" disabled={!isEnabled} onPress={onPress} />;
}
