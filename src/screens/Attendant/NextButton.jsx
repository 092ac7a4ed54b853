import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';

// "Next customer" appears under the finger that confirmed or corrected a fill, which may tap twice.
const SECOND_TAP_PERIOD_MS = 700;

/** It is disabled for a moment each time that its screen `isFocused`. */
export function NextButton({ isFocused, onPress }) {
  const { t } = useTranslation('attendant');
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setIsEnabled(isFocused), isFocused ? SECOND_TAP_PERIOD_MS : 0);
    return () => clearTimeout(timeout);
  }, [isFocused]);

  return <Button label={t('result.next')} icon="scan" disabled={!isEnabled} onPress={onPress} />;
}
