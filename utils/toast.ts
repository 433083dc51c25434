import Toast from 'react-native-toast-message';

import { describeError } from '@/i18n/describeError';

export interface ToastAction {
  label: string;
  onPress: () => unknown;
}

export function showDone(message: string, action?: ToastAction) {
  Toast.show({ type: 'done', text1: message, props: { action }, visibilityTime: action ? 8000 : 3000 });
}

export function showProblem(message: string) {
  Toast.show({ type: 'problem', text1: message, visibilityTime: 6000 });
}

export const showError = (error: unknown) => showProblem(describeError(error));
