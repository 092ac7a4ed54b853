import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useServerTime } from '../../hooks/useServerTime';
import { selectDeviceKey } from './deviceKeySlice';
import { createOwnerCodes, getCodeKind } from './ownerCodes';

export const REDRAW_INTERVAL_MS = 10_000;

export function useCodeKind(pass) {
  return getCodeKind(pass, { deviceKey: useSelector(selectDeviceKey), now: useServerTime() });
}

/**
 * The codes of `pass`, redrawn every 10 seconds and whenever the pass changes. Signing blocks a
 * cheap phone, so the screen is drawn first: the result is undefined until then, and null if this
 * phone cannot make a code yet.
 */
export function useOwnerCodes(pass, limit) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const deviceKey = useSelector(selectDeviceKey);
  const [drawing, setDrawing] = useState(null);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    let timeout;
    function redrawCodes() {
      clearTimeout(timeout);
      setDrawing({ passId: pass.id, limit, codes: dispatch(createOwnerCodes(pass, limit)) });
      timeout = setTimeout(redrawCodes, REDRAW_INTERVAL_MS);
    }
    timeout = setTimeout(redrawCodes, 0);
    const subscription = AppState.addEventListener('change', (appState) =>
      appState === 'active' ? redrawCodes() : clearTimeout(timeout),
    );
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [deviceKey, dispatch, isFocused, limit, pass]);

  return drawing?.passId === pass.id && drawing.limit === limit ? drawing.codes : undefined;
}
