import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectClockOffsetMs } from '../state/clockSlice';

// The offset varies with each response's latency; a smaller change does not cause a render.
const isWithinOneSecond = (first, second) => Math.abs(first - second) < 1000;

/** The server's time in epoch milliseconds, updated every `intervalMs`. */
export function useServerTime(intervalMs = 30_000) {
  const offsetMs = useSelector(selectClockOffsetMs, isWithinOneSecond);
  const [deviceTime, setDeviceTime] = useState(Date.now);

  useEffect(() => {
    const interval = setInterval(() => setDeviceTime(Date.now()), intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs]);

  return deviceTime + offsetMs;
}
