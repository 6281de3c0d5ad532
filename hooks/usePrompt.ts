import { useState } from 'react';
import type { SheetProps } from '../components/sheets/Sheet';

/** A question that a sheet asks about `content`. */
export interface Prompt<Content, Answer = 'confirm'> {
  /** Undefined until the first question. */
  content: Content | undefined;
  sheetProps: Pick<SheetProps, 'isVisible' | 'onClose' | 'onHidden'>;
  /** Resolves once the sheet is hidden, so the caller can open another sheet or leave the screen. */
  requestAnswer: (content: Content) => Promise<Answer | 'cancel'>;
  submitAnswer: (answer: Answer | 'cancel') => void;
}

interface Question<Content, Answer> {
  content: Content;
  resolve: (answer: Answer) => void;
  answer?: Answer;
}

export function usePrompt<Content, Answer = 'confirm'>(): Prompt<Content, Answer> {
  const [question, setQuestion] = useState<Question<Content, Answer | 'cancel'>>();
  const isOpen = question !== undefined && question.answer === undefined;

  function submitAnswer(answer: Answer | 'cancel'): void {
    // A press during the closing animation must not replace the answer.
    if (isOpen) {
      setQuestion({ ...question, answer });
    }
  }

  return {
    content: question?.content,
    sheetProps: {
      isVisible: isOpen,
      onClose: () => submitAnswer('cancel'),
      onHidden: () => question?.resolve(question.answer ?? 'cancel'),
    },
    requestAnswer: content => new Promise(resolve => setQuestion({ content, resolve })),
    submitAnswer,
  };
}
