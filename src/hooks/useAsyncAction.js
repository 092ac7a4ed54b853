import { useRef, useState } from 'react';

/**
 * Returns `[runAction, isPending]`. While the promise that `action` returned is pending,
 * `runAction` does nothing, including when it is called twice before the next render.
 */
export function useAsyncAction(action) {
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function runAction(...args) {
    if (isPendingRef.current) {
      return;
    }
    const result = action?.(...args);
    if (!result?.then) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return [runAction, isPending];
}
