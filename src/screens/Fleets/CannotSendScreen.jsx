import { useTranslation } from 'react-i18next';

import { Button, EmptyState, QueryState, Screen, StaleDataBanner } from '../../components';
import { useOpenTab } from '../../hooks/useOpenTab';
import { DebtState } from '../Passes/DebtState';

/** Says that the owner has a `debt` or no fuel, once `passesQuery` has loaded. */
export function CannotSendScreen({ passesQuery, debt }) {
  const { t } = useTranslation('fleets');
  const openTab = useOpenTab();

  return (
    <Screen title={t('sendFuel')}>
      <StaleDataBanner query={passesQuery} />
      <QueryState query={passesQuery}>
        {() =>
          debt ? (
            <DebtState debt={debt} />
          ) : (
            <EmptyState
              icon="water-outline"
              title={t('noFuel.title')}
              message={t('noFuel.message')}
            >
              <Button label={t('buyFuel')} requiresConnection onPress={() => openTab('Buy')} />
            </EmptyState>
          )
        }
      </QueryState>
    </Screen>
  );
}
