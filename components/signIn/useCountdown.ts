import { useEffect, useState } from 'react';

/** The whole seconds that remain of `durationSeconds` since the component mounted. */
export function useCountdown(durationSeconds: number): number {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    // Timers pause while the user is in the mail app, so each tick reads the clock.
    const endTime = Date.now() + durationSeconds * 1000;
    const interval = setInterval(() => {
      const seconds = Math.max(0, Math.round((endTime - Date.now()) / 1000));
      setRemainingSeconds(seconds);
      if (seconds === 0) clearInterval(interval);
    }, 1000);
    return () => clearInterval(interval);
  }, [durationSeconds]);

  return remainingSeconds;
}
