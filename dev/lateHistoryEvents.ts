/** Just under the 100 ms for which expo-router waits for the result of its own history.go call. */
const HISTORY_TIMEOUT_MS = 90;

/**
 * expo-router takes a popstate event that arrives after its timeout for the browser's Back button,
 * which undoes any navigation made in the meantime. Phones have no browser history.
 */
export function ignoreLateHistoryEvents(): void {
  const traverseHistory = window.history.go.bind(window.history);
  let timeout: number | undefined;
  let isEventLate = false;

  window.history.go = (delta) => {
    window.clearTimeout(timeout);
    isEventLate = false;
    timeout = window.setTimeout(() => {
      isEventLate = true;
    }, HISTORY_TIMEOUT_MS);
    traverseHistory(delta);
  };

  window.addEventListener('popstate', (event) => {
    window.clearTimeout(timeout);
    if (isEventLate) {
      isEventLate = false;
      event.stopImmediatePropagation();
    }
  });
}
