import { useEffect, useState } from 'react';

interface Countdown {
  remainingSeconds: number;
  restartCountdown: (durationSeconds: number) => void;
}

/** Counts toward a deadline, so it stays correct after the app was suspended in the background. */
export function useCountdown(initialSeconds: number): Countdown {
  const [deadlineMs, setDeadlineMs] = useState(() => Date.now() + initialSeconds * 1000);
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const intervalId = setInterval(
      () => setRemainingSeconds(Math.max(0, Math.round((deadlineMs - Date.now()) / 1000))),
      1000,
    );
    return () => clearInterval(intervalId);
  }, [deadlineMs, isRunning]);

  return {
    remainingSeconds,
    restartCountdown: (durationSeconds) => {
      setDeadlineMs(Date.now() + durationSeconds * 1000);
      setRemainingSeconds(durationSeconds);
    },
  };
}
