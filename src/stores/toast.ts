import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export interface ToastMessage {
  tone: 'good' | 'warn' | 'danger';
  title: string;
  message?: string;
}

const GOOD_NEWS_MS = 4000;

export const useToasts = create<{ toasts: readonly ToastMessage[] }>(() => ({ toasts: [] }));

/** Good news passes. Anything else stays until the diver closes it, and only its twin replaces it. */
export function showToast(toast: ToastMessage): void {
  const { tone, title, message = '' } = toast;
  const isKept = (old: ToastMessage): boolean =>
    old.tone === 'good' ? tone !== 'good' : old.title !== title || old.message !== toast.message;
  useToasts.setState(({ toasts }) => ({ toasts: [toast, ...toasts.filter(isKept)] }));
  if (tone === 'good') setTimeout(() => hideToast(toast), GOOD_NEWS_MS);
  AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
}

export function hideToast(toast: ToastMessage): void {
  useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((other) => other !== toast) }));
}
