import { useSelector } from 'react-redux';

import { selectHasUnansweredAction } from '../state/userActionsSlice';

/** True from the loss of a user action's response until the server's answer is known. */
export function useHasUnansweredAction() {
  return useSelector(selectHasUnansweredAction);
}
