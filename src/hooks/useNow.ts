import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const REFRESH_INTERVAL_MS = 60_000;

/** The current time, refreshed every minute and when the app returns to the foreground. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const refreshTime = (): void => setNow(new Date());
    const timer = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', refreshTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);

  return now;
}
