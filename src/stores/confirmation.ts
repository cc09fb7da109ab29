import { create } from 'zustand';

export interface Question {
  title: string;
  /** What the diver stands to lose. It is shown first, and stands out. */
  warning?: string;
  message: string;
  action: string;
  isDestructive?: boolean;
}

interface Asked extends Question {
  answer(isConfirmed: boolean): void;
}

export const useConfirmation = create<{ asked: Asked | null }>(() => ({ asked: null }));

/** The app's own dialog: `Alert.alert` does nothing in the browser. */
export function confirm(question: Question): Promise<boolean> {
  useConfirmation.getState().asked?.answer(false);
  return new Promise((resolve) => {
    const answer = (isConfirmed: boolean): void => {
      useConfirmation.setState({ asked: null });
      resolve(isConfirmed);
    };
    useConfirmation.setState({ asked: { ...question, answer } });
  });
}
