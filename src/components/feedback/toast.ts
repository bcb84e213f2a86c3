import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastPosition } from 'react-native-toast-message';

import { playHaptic } from './haptics';

export interface ToastOptions {
  onUndo?: () => void;
  /** Defaults to the bottom. */
  position?: ToastPosition;
}

export interface ToastContent extends ToastOptions {
  outcome: 'success' | 'error';
  message: string;
}

export const TOAST_TYPE = 'app';

function showToast(content: ToastContent): void {
  playHaptic(content.outcome);
  AccessibilityInfo.announceForAccessibility(content.message);
  Toast.show({ type: TOAST_TYPE, position: content.position, props: content });
}

export function showSuccessToast(message: string, options?: ToastOptions): void {
  showToast({ outcome: 'success', message, ...options });
}

export function showErrorToast(message: string): void {
  showToast({ outcome: 'error', message });
}

export function hideToast(): void {
  Toast.hide();
}
