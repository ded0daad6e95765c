import { useState } from 'react';

import { type Answer, ASK_REQUEST_TIMEOUT_MS, askQuestionCallable } from '~/api/model/ask';
import type { ErrorCode } from '~/api/model/errors';
import { toAppError } from '~/platform/toAppError';

import { useAction } from './useAction';
import { useCallable } from './useCallable';
import { useLanguage } from './useRuntime';

interface ScopedQuestion {
  question: string;
  /** `null` asks in all the user's groups. */
  groupId: string | null;
}

type Reply =
  | { status: 'loading' }
  | { status: 'answered'; answer: Answer }
  | { status: 'unanswered' }
  | { status: 'failed'; errorCode: ErrorCode };

export type Exchange = ScopedQuestion & Reply;

interface AskConversation {
  /** Oldest first. Kept only while the screen is open. */
  exchanges: Exchange[];
  isAsking: boolean;
  /** Appends an exchange, or replaces the one at `index` to retry it. */
  askQuestion: (question: ScopedQuestion, index?: number) => void;
}

export function useAskConversation(): AskConversation {
  const language = useLanguage();
  const requestAnswer = useCallable(askQuestionCallable, ASK_REQUEST_TIMEOUT_MS);
  const [exchanges, setExchanges] = useState<Exchange[]>([]);

  async function askQuestion(
    { question, groupId }: ScopedQuestion,
    index: number = exchanges.length
  ): Promise<void> {
    function setReply(reply: Reply): void {
      const exchange = { question, groupId, ...reply };
      setExchanges((previous) => [
        ...previous.slice(0, index),
        exchange,
        ...previous.slice(index + 1),
      ]);
    }

    setReply({ status: 'loading' });
    try {
      const { answer } = await requestAnswer({ question, groupId, language });
      setReply(answer ? { status: 'answered', answer } : { status: 'unanswered' });
    } catch (error) {
      setReply({ status: 'failed', errorCode: toAppError(error).code });
      throw error;
    }
  }

  const { runAction, isRunning } = useAction(askQuestion);
  return { exchanges, isAsking: isRunning, askQuestion: runAction };
}
