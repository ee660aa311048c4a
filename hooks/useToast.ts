import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { type MessageOptions, showMessage } from 'react-native-flash-message';

const DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

export interface ToastOptions {
  onUndo?(): unknown;
}

export interface ToastMessage extends MessageOptions, ToastOptions {
  type: 'success' | 'info' | 'warning' | 'danger';
}

export interface Toast {
  /** Also plays a haptic. A `warning` follows the message, and makes the toast amber. */
  showSuccess(message: string, options?: ToastOptions & { warning?: string }): void;
  showInfo(message: string, options?: ToastOptions): void;
  showError(message: string): void;
}

function showToast(toastMessage: ToastMessage): void {
  const needsAttention = toastMessage.onUndo !== undefined || toastMessage.type === 'danger';
  showMessage({ ...toastMessage, duration: needsAttention ? LONG_DURATION_MS : DURATION_MS });
  AccessibilityInfo.announceForAccessibility(toastMessage.message);
}

/** For a save that shows no toast. */
export function playSuccessHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}

const toast: Toast = {
  showSuccess(message, { warning, ...options } = {}) {
    void notificationAsync(NotificationFeedbackType[warning ? 'Warning' : 'Success']);
    if (warning) showToast({ type: 'warning', message: `${message}. ${warning}`, ...options });
    else showToast({ type: 'success', message, ...options });
  },
  showInfo(message, options) {
    showToast({ type: 'info', message, ...options });
  },
  showError(message) {
    void notificationAsync(NotificationFeedbackType.Error);
    showToast({ type: 'danger', message });
  },
};

/** The result has a stable identity. */
export function useToast(): Toast {
  return toast;
}
