import { focusManager } from '@tanstack/react-query';

import { MINUTE_MS } from '@/domain/time';

const listeners = new Set<() => void>();
let currentTime = 0;
let stopUpdates: (() => void) | null = null;

function updateTime(): void {
  currentTime = Date.now();
  listeners.forEach((listener) => listener());
}

function startUpdates(): () => void {
  const timer = setInterval(updateTime, MINUTE_MS);
  const removeFocusListener = focusManager.subscribe(updateTime);

  return () => {
    clearInterval(timer);
    removeFocusListener();
  };
}

/** Returns one value for a minute at a time, so that every component renders the same instant. */
export function getClockTime(): number {
  if (Math.abs(Date.now() - currentTime) > MINUTE_MS) {
    currentTime = Date.now();
  }

  return currentTime;
}

/** All listeners share one timer. Returns the unsubscribe function. */
export function addClockListener(listener: () => void): () => void {
  listeners.add(listener);
  stopUpdates ??= startUpdates();

  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      stopUpdates?.();
      stopUpdates = null;
      currentTime = 0;
    }
  };
}
