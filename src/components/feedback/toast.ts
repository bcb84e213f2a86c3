import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { playHaptic } from './haptics';

export interface ToastContent {
  outcome: 'success' | 'error';
  message: string;
  onUndo?: () => void;
}

export const TOAST_TYPE = 'app';

function showToast(content: ToastContent): void {
  playHaptic(content.outcome);
  AccessibilityInfo.announceForAccessibility(content.message);
  Toast.show({ type: TOAST_TYPE, props: content });
}

export function showSuccessToast(message: string, onUndo?: () => void): void {
  showToast({ outcome: 'success', message, onUndo });
}

export function showErrorToast(message: string): void {
  showToast({ outcome: 'error', message });
}
