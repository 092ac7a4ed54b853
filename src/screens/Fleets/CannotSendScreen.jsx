import { useTranslation } from 'react-i18next';

import { Button, EmptyState, QueryState, Screen } from '../../components';
import { useOpenTab } from '../../navigation/useOpenTab';

/** Says that the owner has a debt or no fuel, once `passesQuery` has loaded. */
export function CannotSendScreen({ passesQuery, hasDebt }) {
  const { t } = useTranslation('fleets');
  const openTab = useOpenTab();

  return (
    <Screen title={t('sendFuel')}>
      <QueryState query={passesQuery}>
        {() => (
          <EmptyState
            icon="water-outline"
            tone={hasDebt ? 'warning' : 'accent'}
            title={t(hasDebt ? 'debt.title' : 'noFuel.title')}
            message={t(hasDebt ? 'debt.message' : 'noFuel.message')}
          >
            <Button label={t('buyFuel')} requiresConnection onPress={() => openTab('Buy')} />
          </EmptyState>
        )}
      </QueryState>
    </Screen>
  );
}
