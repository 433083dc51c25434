import Toast, { type ToastShowParams } from 'react-native-toast-message';

import { describeError } from '@/i18n/describeError';

export interface ToastAction {
  label: string;
  onPress: () => unknown;
}

let latest: { toast: ToastShowParams; until: number } | undefined;

function show(toast: ToastShowParams, visibilityTime: number) {
  latest = { toast, until: Date.now() + visibilityTime };
  Toast.show({ ...toast, visibilityTime });
}

export const showDone = (message: string, action?: ToastAction) =>
  show({ type: 'done', text1: message, props: { action } }, action ? 8000 : 3000);

export const showProblem = (message: string) => show({ type: 'problem', text1: message }, 6000);

export const showError = (error: unknown) => showProblem(describeError(error));

export function hideToast() {
  latest = undefined;
  Toast.hide();
}

/** A dialog shows toasts itself, so one that it showed just before closing has to move to the screen. */
export function resumeToast() {
  if (latest && latest.until > Date.now()) show(latest.toast, latest.until - Date.now());
}
