import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export interface ToastMessage {
  tone: 'good' | 'warn' | 'danger';
  title: string;
  message?: string;
}

const SHOWN_MS = { good: 4000, warn: 10_000, danger: 10_000 };

export const useToast = create<{ toast: ToastMessage | null }>(() => ({ toast: null }));

let timeout: ReturnType<typeof setTimeout> | undefined;

export function showToast(toast: ToastMessage): void {
  clearTimeout(timeout);
  timeout = setTimeout(hideToast, SHOWN_MS[toast.tone]);
  useToast.setState({ toast });
  AccessibilityInfo.announceForAccessibility(`${toast.title}. ${toast.message ?? ''}`);
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}
