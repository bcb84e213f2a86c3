import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getMillisecondsUntilMidnight, toDateString, type DateString } from '@/logic/dates';

/** Timers do not run while the app is suspended, so the date is also checked on each resume. */
function subscribeToDateChange(onChange: () => void): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function scheduleCheck(): void {
    clearTimeout(timeout);
    timeout = setTimeout(checkDate, getMillisecondsUntilMidnight(Date.now()));
  }

  function checkDate(): void {
    onChange();
    scheduleCheck();
  }

  scheduleCheck();
  const subscription = AppState.addEventListener('change', checkDate);
  return () => {
    clearTimeout(timeout);
    subscription.remove();
  };
}

function getToday(): DateString {
  return toDateString(Date.now());
}

export function useToday(): DateString {
  return useSyncExternalStore(subscribeToDateChange, getToday);
}
