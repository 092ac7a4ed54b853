import { useIsFocused, useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';

import { useServerTime } from '../../hooks/useServerTime';
import { flattenPages } from '../../services/pagination';
import { useGetPassRedemptionsInfiniteQuery } from '../../services/Passes/passesApi';

/**
 * Replaces the current screen with the receipt of a fill that is recorded while it shows `pass`.
 * It watches the pass, not the socket, so it also works when the event was missed.
 */
export function useReceiptOnRedemption(pass) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const now = useServerTime();
  const [baseline, setBaseline] = useState(null);
  if (pass && pass.id !== baseline?.passId) {
    setBaseline({ passId: pass.id, litres: pass.remainingLitres, time: now });
  }

  const hasChanged =
    pass && pass.id === baseline?.passId && pass.remainingLitres !== baseline.litres;
  const { currentData } = useGetPassRedemptionsInfiniteQuery(hasChanged ? pass.id : skipToken);
  const redemptionId = flattenPages(currentData).find(
    ({ status, redeemedAt }) => status === 'accepted' && Date.parse(redeemedAt) >= baseline.time,
  )?.id;

  useEffect(() => {
    if (redemptionId && isFocused) {
      navigation.replace('Receipt', { refId: redemptionId, type: 'redeem', isNewRedemption: true });
    }
  }, [redemptionId, isFocused, navigation]);
}
