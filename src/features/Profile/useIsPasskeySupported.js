import { useEffect, useState } from 'react';

import { useDevice } from '../../device/DeviceContext';

/** Whether this phone can use passkeys, or null until that is known. */
export function useIsPasskeySupported() {
  const { passkeys } = useDevice();
  const [isSupported, setIsSupported] = useState(null);

  useEffect(() => {
    passkeys.isSupported().then(setIsSupported);
  }, [passkeys]);

  return isSupported;
}
