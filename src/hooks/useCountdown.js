import { useEffect, useState } from 'react';

const TICK_MS = 250;

/** Returns `[secondsLeft, restartCountdown(seconds)]`. It counts to a deadline, so time in the background counts. */
export function useCountdown(initialSeconds) {
  const [deadline, setDeadline] = useState(() => Date.now() + initialSeconds * 1000);
  const [secondsLeft, setSecondsLeft] = useState(initialSeconds);
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const updateSecondsLeft = () =>
      setSecondsLeft(Math.max(0, Math.ceil((deadline - Date.now()) / 1000)));
    const interval = setInterval(updateSecondsLeft, TICK_MS);
    return () => clearInterval(interval);
  }, [deadline, isRunning]);

  function restartCountdown(seconds) {
    setDeadline(Date.now() + seconds * 1000);
    setSecondsLeft(seconds);
  }

  return [secondsLeft, restartCountdown];
}
