/**
 * Keeps one history entry, whose URL follows the current screen. The browser traverses its history
 * asynchronously, and expo-router takes a late result for the Back button, which undoes any
 * navigation made in the meantime.
 */
export function disableBrowserHistory(): void {
  window.history.pushState = window.history.replaceState;
  window.history.go = () => undefined;
}
