import { purchasesApi } from '../../services/Purchases/purchasesApi';
import { toPurchaseRequest } from './order';
import { selectSeenPurchaseIds } from './purchasesSlice';

/** A thunk that creates the purchase for `order` and resolves to `{data}` or `{error}`. */
export const placeOrder = (order) => async (dispatch, getState) => {
  const { createPurchase } = purchasesApi.endpoints;
  const sendOrder = () =>
    dispatch(createPurchase.initiate(toPurchaseRequest(order), { track: false }));
  const result = await sendOrder();

  // An identical order whose response was lost still held its idempotency key. The user has since
  // seen how that one ended, so this is a new order, and the replay has released the key.
  const isReplay = selectSeenPurchaseIds(getState()).includes(result.data?.id);
  return isReplay ? sendOrder() : result;
};
