import { useCallback, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectClockOffsetMs } from '../state/clockSlice';

// The offset varies with each response's latency; a smaller change does not cause a render.
const isWithinOneSecond = (first, second) => Math.abs(first - second) < 1000;

/** The server's time in epoch milliseconds, updated every `intervalMs`. */
export function useServerTime(intervalMs = 30_000) {
  const offsetMs = useSelector(selectClockOffsetMs, isWithinOneSecond);
  const readClock = useCallback(() => ({ offsetMs, time: Date.now() + offsetMs }), [offsetMs]);
  const [reading, setReading] = useState(readClock);

  // A new offset can follow a change of the phone's clock, so it needs a new reading.
  if (reading.offsetMs !== offsetMs) {
    setReading(readClock);
  }

  useEffect(() => {
    const interval = setInterval(() => setReading(readClock), intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs, readClock]);

  return reading.time;
}
