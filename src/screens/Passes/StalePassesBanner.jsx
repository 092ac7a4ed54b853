import { useDispatch } from 'react-redux';

import { StaleDataBanner } from '../../components';
import { passesApi } from '../../services/Passes/passesApi';

const { getCurrentPasses } = passesApi.endpoints;

/** For a form that shows litres from the pass list. Mounting it makes no request. */
export function StalePassesBanner() {
  const dispatch = useDispatch();
  const query = getCurrentPasses.useQueryState();
  const refetch = () =>
    dispatch(getCurrentPasses.initiate(undefined, { forceRefetch: true, subscribe: false }));

  return <StaleDataBanner query={{ ...query, refetch }} />;
}
