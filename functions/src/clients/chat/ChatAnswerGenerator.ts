import { z } from 'zod';

import type { AnswerGenerator, AnswerRequest, GeneratedAnswer } from '../types';
import type { ChatCompletionsClient } from './ChatCompletionsClient';
import type { Prompt } from './prompt';

const ANSWER_PROMPT: Prompt<GeneratedAnswer & { isAnswerable: boolean }> = {
  name: 'answer',
  instructions: [
    "In the input, question is a member's question, and sources holds excerpts from the group's past meetings. Answer from the lines of sources alone, never from general knowledge.",
    '- isAnswerable: false if the lines do not contain the answer, even if they are on the same topic. Then leave sentences empty; do not guess.',
    '- sentences: one to four sentences, the direct answer first. If meetings disagree, follow the latest meetingDate and say what changed.',
    '  - text: plain text in the language of the question, without Markdown or citation marks. Keep names, numbers and units exact.',
    '  - lineIds: the lineId of each line that supports the sentence; at least one.',
  ],
  replySchema: z.object({
    isAnswerable: z.boolean(),
    sentences: z.array(z.object({ text: z.string(), lineIds: z.array(z.number()) })),
  }),
};

export class ChatAnswerGenerator implements AnswerGenerator {
  constructor(private readonly chatClient: ChatCompletionsClient) {}

  async generateAnswer({ question, sources, signal }: AnswerRequest): Promise<GeneratedAnswer> {
    const reply = await this.chatClient.runPrompt(ANSWER_PROMPT, { sources, question }, signal);
    return { sentences: reply.isAnswerable ? reply.sentences : [] };
  }
}
