import { useEffect, useState } from "react";

interface Cooldown {
  remainingSeconds: number;
  restart: () => void;
}

/** Starts on mount. It reads the clock, because timers pause while the app is in the background. */
export function useCooldown(durationSeconds: number): Cooldown {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [now, setNow] = useState(startedAt);
  const elapsedSeconds = Math.max(0, Math.floor((now - startedAt) / 1000));
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const interval = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(interval);
  }, [isRunning]);

  return { remainingSeconds, restart: () => setStartedAt(Date.now()) };
}
