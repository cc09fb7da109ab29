import { create } from 'zustand';

import type { AskPin, PinRequest } from '@/computers/diveComputerLink';
import { cancelled } from '@/models/fault';

export interface PinPrompt extends PinRequest {
  answer(pin: string): void;
  decline(): void;
}

export const usePinPrompt = create<{ prompt: PinPrompt | null }>(() => ({ prompt: null }));

export const askPin: AskPin = (request) =>
  new Promise((answer, reject) => {
    usePinPrompt.setState({ prompt: { ...request, answer, decline: () => reject(cancelled()) } });
    // The link aborts the signal however the wait ends, with an answer too.
    request.signal.addEventListener('abort', () => usePinPrompt.setState({ prompt: null }));
  });
