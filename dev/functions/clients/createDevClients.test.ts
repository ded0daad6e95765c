import { createDevClients } from './createDevClients';

const ORIGIN = 'http://127.0.0.1:8000';

function listProductionClientNames(environment) {
  return Object.values(createDevClients(environment))
    .map((getClient) => getClient().constructor.name)
    .filter((name) => !name.startsWith('Fake'));
}

it('uses only stand-ins by default', () => {
  expect(listProductionClientNames({})).toEqual([]);
});

it.each([
  ['SPEECH_SERVER_URL', ['FunAsrTranscriber', 'FunAsrTranscriber']],
  ['CAPTION_SERVER_URL', ['FunAsrTranscriber']],
  ['LANGUAGE_SERVER_URL', ['ChatMinutesGenerator', 'ChatTranslator', 'ChatAnswerGenerator']],
  ['EMBEDDING_SERVER_URL', ['HttpEmbedder']],
])('uses the production clients of %s when it is set', (variableName, expectedNames) => {
  const environment = {
    LANGUAGE_MODEL: 'test-model',
    LANGUAGE_CONTEXT_TOKENS: '32768',
    EMBEDDING_MODEL: 'test-model',
    [variableName]: ORIGIN,
  };

  expect(listProductionClientNames(environment)).toEqual(expectedNames);
});
