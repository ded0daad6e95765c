import { z } from 'zod';

import type { LanguageServerConfig } from '../config';
import { InvalidReplyError } from '../errors';
import { postToServer } from '../http';
import { parseJsonReply } from '../parseJsonReply';
import { formatSystemMessage, type Prompt } from './prompt';
import { estimateTokenCount } from './tokens';

const TEMPERATURE = 0.2;
const MAX_OUTPUT_TOKEN_COUNT = 8_192;
const OUTPUT_CONTEXT_FRACTION = 0.25;
/** No tokenizer needs less than this fraction of `estimateTokenCount` for a complete prompt. */
const MIN_PROMPT_TOKEN_FRACTION = 0.25;

const REASONING_BLOCK_PATTERN = /^\s*<think>[\s\S]*?<\/think>/;
const CODE_FENCE_PATTERN = /^\s*```(?:json)?|```\s*$/g;

const choiceSchema = z.object({
  message: z.object({ content: z.string().nullish() }),
  finish_reason: z.string().nullish(),
});

const completionSchema = z.object({
  choices: z.tuple([choiceSchema]),
  usage: z.object({ prompt_tokens: z.number().optional() }).nullish(),
});

function parseChoice<Reply>(choice: z.infer<typeof choiceSchema>, prompt: Prompt<Reply>): Reply {
  const replyName = `The model's reply to prompt=${prompt.name}`;
  if (choice.finish_reason === 'length') {
    throw new InvalidReplyError(`${replyName} is incomplete: finish_reason=length`);
  }
  const json = (choice.message.content ?? '')
    .replace(REASONING_BLOCK_PATTERN, '')
    .replace(CODE_FENCE_PATTERN, '');
  return parseJsonReply(json, prompt.replySchema, replyName);
}

/** The client of `POST /v1/chat/completions`, for prompts that take and return JSON. */
export class ChatCompletionsClient {
  readonly maxOutputTokenCount: number;

  constructor(private readonly config: LanguageServerConfig) {
    this.maxOutputTokenCount = Math.min(
      MAX_OUTPUT_TOKEN_COUNT,
      Math.floor(config.contextTokenCount * OUTPUT_CONTEXT_FRACTION)
    );
  }

  /** Returns the part of the context that is left after `prompt` and the longest reply. */
  getMaxInputTokenCount(prompt: Prompt<unknown>): number {
    const systemTokenCount = estimateTokenCount(formatSystemMessage(prompt));
    return this.config.contextTokenCount - this.maxOutputTokenCount - systemTokenCount;
  }

  async runPrompt<Reply>(
    prompt: Prompt<Reply>,
    input: object,
    signal: AbortSignal
  ): Promise<Reply> {
    const userMessage = JSON.stringify(input);
    const inputTokenCount = estimateTokenCount(userMessage);
    if (inputTokenCount > this.getMaxInputTokenCount(prompt)) {
      throw new Error(
        `inputTokenCount=${inputTokenCount} of prompt=${prompt.name} does not fit in LANGUAGE_CONTEXT_TOKENS`
      );
    }

    const { choices, usage } = await postToServer(this.config, {
      path: '/v1/chat/completions',
      payload: this.createPayload(prompt, userMessage),
      replySchema: completionSchema,
      signal,
    });

    // Ollama drops the input that exceeds its context, and reports no error.
    if (usage?.prompt_tokens && usage.prompt_tokens < inputTokenCount * MIN_PROMPT_TOKEN_FRACTION) {
      throw new Error(
        `The server truncated prompt=${prompt.name} to prompt_tokens=${usage.prompt_tokens}; ` +
          'its context is smaller than LANGUAGE_CONTEXT_TOKENS'
      );
    }
    return parseChoice(choices[0], prompt);
  }

  private createPayload(prompt: Prompt<unknown>, userMessage: string): object {
    return {
      model: this.config.model,
      messages: [
        { role: 'system', content: formatSystemMessage(prompt) },
        { role: 'user', content: userMessage },
      ],
      response_format: {
        type: 'json_schema',
        json_schema: {
          name: prompt.name,
          strict: true,
          schema: z.toJSONSchema(prompt.replySchema),
        },
      },
      max_tokens: this.maxOutputTokenCount,
      temperature: TEMPERATURE,
    };
  }
}
