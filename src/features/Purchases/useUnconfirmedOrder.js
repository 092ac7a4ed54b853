import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectTrackedPurchaseIds } from './purchasesSlice';

/**
 * Holds the data of an order that got no response. That order may have taken credit, and a
 * refetched balance would turn its retry into a different order, with a new idempotency key.
 * If the purchase then appears after all, its Payment screen opens.
 */
export function useUnconfirmedOrder() {
  const navigation = useNavigation();
  const trackedIds = useSelector(selectTrackedPurchaseIds);
  const [order, setOrder] = useState(null);
  const purchaseId = order && trackedIds.find((id) => !order.earlierIds.includes(id));

  useFocusEffect(useCallback(() => () => setOrder(null), []));

  useEffect(() => {
    if (purchaseId) {
      navigation.navigate('Payment', { purchaseId });
    }
  }, [navigation, purchaseId]);

  return {
    data: order?.data,
    // The caller's closure dates from the tap on Pay, so `trackedIds` precedes the order.
    holdData: (data) => setOrder({ data, earlierIds: trackedIds }),
    releaseData: () => setOrder(null),
  };
}
