import { i18n } from '@/lib/i18n';
import type { en } from '@/locales/en';
import { toFault, type FaultKind } from '@/models/fault';
import { showToast } from '@/stores/toast';

const NEEDS_WAKING: FaultKind[] = [
  'connect-failed',
  'link-lost',
  'no-answer',
  'bad-reply',
  'refused',
];

export function wakeAdvice(family: string): string {
  return i18n.t(`wake.${family as keyof typeof en.wake}`);
}

/** What happened and what to do. Given the family, it also says how to wake that computer. */
export function faultText(kind: FaultKind, family?: string): { title: string; message: string } {
  const advice = i18n.t(`faults.${kind}.advice`);
  const message =
    family && NEEDS_WAKING.includes(kind) ? `${advice} ${wakeAdvice(family)}` : advice;
  return { title: i18n.t(`faults.${kind}.title`), message };
}

/** For the `catch` of anything that a tap starts. */
export function toastFault(error: unknown): void {
  const { kind } = toFault(error);
  if (kind !== 'cancelled') showToast({ tone: 'danger', ...faultText(kind) });
}

/** The same, under a title that says which job failed. */
export function toastFailure(title: string, error: unknown, family?: string): void {
  const { kind } = toFault(error);
  if (kind === 'cancelled') return;
  const cause = faultText(kind, family);
  showToast({ tone: 'danger', title, message: `${cause.title}. ${cause.message}` });
}
