import Toast from 'react-native-toast-message';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface ToastOptions {
  tone?: 'success' | 'error' | 'info';
  action?: ToastAction;
}

export function showToast(text: string, options: ToastOptions = {}): void {
  const needsTime = options.action !== undefined || options.tone === 'error';
  Toast.show({ type: 'message', text1: text, props: options, visibilityTime: needsTime ? 7000 : 3000 });
}

export const hideToast = (): void => Toast.hide();
