import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

const CLOCK_TICK_MS = 10_000;

const listeners = new Set<() => void>();
let stopClock: (() => void) | undefined;

function notifyListeners(): void {
  listeners.forEach((listener) => listener());
}

function startClock(): () => void {
  const intervalId = setInterval(notifyListeners, CLOCK_TICK_MS);
  // Intervals are suspended in the background, so the time is stale on return.
  const subscription = AppState.addEventListener("change", notifyListeners);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  stopClock ??= startClock();
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      stopClock?.();
      stopClock = undefined;
    }
  };
}

// Rounded to a tick because useSyncExternalStore needs a snapshot that is stable between reads.
function getTickTime(): number {
  return Math.floor(Date.now() / CLOCK_TICK_MS) * CLOCK_TICK_MS;
}

/** Derives a number from the current time, and re-renders only when that number changes. */
export function useClockSelector(select: (now: number) => number): number {
  return useSyncExternalStore(subscribe, () => select(getTickTime()));
}

/** Re-renders on every tick, so call it in the smallest component that shows the time. */
export function useCurrentTime(): number {
  return useSyncExternalStore(subscribe, getTickTime);
}
