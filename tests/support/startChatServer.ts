import { ChatCompletionsClient } from '~/functions/src/clients/chat/ChatCompletionsClient';
import { readLanguageServerConfig } from '~/functions/src/clients/config';

import { startLoopbackServer } from './startLoopbackServer';

/** Returns the body of a `/v1/chat/completions` reply. */
export function createChatCompletion(content: string | null, finishReason = 'stop') {
  return {
    id: 'chatcmpl-1',
    object: 'chat.completion',
    model: 'test-model',
    choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: finishReason }],
  };
}

export function createLanguageEnvironment(origin: string, contextTokenCount = 16_384) {
  return {
    LANGUAGE_SERVER_URL: origin,
    LANGUAGE_MODEL: 'test-model',
    LANGUAGE_CONTEXT_TOKENS: String(contextTokenCount),
  };
}

export function createChatClient(origin: string, contextTokenCount?: number) {
  return new ChatCompletionsClient(
    readLanguageServerConfig(createLanguageEnvironment(origin, contextTokenCount))
  );
}

export interface ChatCall<Input> {
  promptName: string;
  systemMessage: string;
  input: Input;
}

interface ChatPayload {
  messages: [{ content: string }, { content: string }];
  response_format: { json_schema: { name: string } };
}

/** Starts a chat completions server whose model replies with the JSON of `generateReply`. */
export async function startChatServer<Input>(generateReply: (call: ChatCall<Input>) => unknown) {
  const calls: ChatCall<Input>[] = [];
  const server = await startLoopbackServer(({ body }) => {
    const payload = JSON.parse(body.toString()) as ChatPayload;
    const call = {
      promptName: payload.response_format.json_schema.name,
      systemMessage: payload.messages[0].content,
      input: JSON.parse(payload.messages[1].content) as Input,
    };
    calls.push(call);
    return { json: createChatCompletion(JSON.stringify(generateReply(call))) };
  });
  return { ...server, calls };
}
