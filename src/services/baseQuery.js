import { sendRequest } from './sendRequest';
import { sendUserAction } from './userActions';

/**
 * RTK Query's base query. `isAction` marks a request that changes something, on a route that
 * honours `Idempotency-Key`: it settles only with the server's answer.
 * @param {{url: string, method?: string, body?: object, params?: object, timeout?: number,
 *   isAction?: boolean}} request
 */
export function baseQuery({ isAction, ...request }, queryApi) {
  return isAction ? sendUserAction(request, queryApi) : sendRequest(request, queryApi);
}
