import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { currentWords } from '@/i18n/use-words';

export interface Question {
  title: string;
  message?: string;
  confirm: string;
  cancel?: string;
  danger?: boolean;
}

export type OpenQuestion = Question & { answer(agreed: boolean): void };

export const useOpenQuestion = create<{ question: OpenQuestion | null }>(() => ({ question: null }));

/** Asks a yes-or-no question, above any open sheet. */
export function confirm(question: Question): Promise<boolean> {
  withdrawQuestion();
  Keyboard.dismiss();
  return new Promise((resolve) => {
    const answer = (agreed: boolean): void => {
      useOpenQuestion.setState({ question: null });
      resolve(agreed);
    };
    useOpenQuestion.setState({ question: { ...question, answer } });
  });
}

export function withdrawQuestion(): void {
  useOpenQuestion.getState().question?.answer(false);
}

export function confirmDiscard(): Promise<boolean> {
  return confirm({ ...currentWords().common.discard, danger: true });
}
