import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { claimClosed, claimOpened } from './transfersSlice';

/** Stores `token` for `useClaimResumption` while `isOpen`, until the user leaves the screen. */
export function useOpenClaim(token, isOpen) {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  useEffect(() => {
    dispatch(isOpen ? claimOpened(token) : claimClosed());
    return navigation.addListener('beforeRemove', () => dispatch(claimClosed()));
  }, [dispatch, isOpen, navigation, token]);
}
