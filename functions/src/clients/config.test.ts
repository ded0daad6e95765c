import {
  readCaptionServerConfig,
  readLanguageServerConfig,
  readSmtpConfig,
  readSpeechServerConfig,
} from './config';
import { createServiceClients } from './createServiceClients';

const ENVIRONMENT = {
  SMTP_URL: 'smtps://mail.example.com',
  SMTP_USER: 'doran',
  SMTP_PASSWORD: 'smtp-password',
  MAIL_FROM: 'no-reply@example.com',
  S3_BUCKET_URL: 'https://storage.example.com/audio',
  S3_REGION: 'us-east-1',
  S3_ACCESS_KEY_ID: 'access-key',
  S3_SECRET_ACCESS_KEY: 'secret-key',
  SPEECH_SERVER_URL: 'https://speech.example.com',
  SPEECH_SERVER_TOKEN: 'speech-token',
  LANGUAGE_SERVER_URL: 'https://language.example.com',
  LANGUAGE_SERVER_TOKEN: 'language-token',
  LANGUAGE_MODEL: 'language-model',
  LANGUAGE_CONTEXT_TOKENS: '32768',
  EMBEDDING_SERVER_URL: 'https://embedding.example.com',
  EMBEDDING_SERVER_TOKEN: 'embedding-token',
  EMBEDDING_MODEL: 'embedding-model',
  PUSH_SERVER_URL: 'https://push.example.com',
  PUSH_SERVER_TOKEN: 'push-token',
  IOS_BUNDLE_ID: 'app.doran.mobile',
};

/** Creating a client reads its configuration, and opens no connection. */
function createEveryClient(environment) {
  return Object.values(createServiceClients(environment)).map((getClient) => getClient());
}

describe('createServiceClients', () => {
  it('creates every client from a complete environment', () => {
    expect(createEveryClient(ENVIRONMENT)).toHaveLength(9);
  });

  it.each(Object.keys(ENVIRONMENT).filter((name) => name !== 'SMTP_USER'))(
    'names %s when it is empty',
    (name) => {
      expect(() => createEveryClient({ ...ENVIRONMENT, [name]: '' })).toThrow(
        `Environment variable ${name} is not set`
      );
    }
  );

  it.each([
    'S3_BUCKET_URL',
    'SPEECH_SERVER_URL',
    'CAPTION_SERVER_URL',
    'LANGUAGE_SERVER_URL',
    'EMBEDDING_SERVER_URL',
    'PUSH_SERVER_URL',
  ])('requires TLS for a remote %s', (name) => {
    expect(() =>
      createEveryClient({ ...ENVIRONMENT, [name]: 'http://localhost.example.com' })
    ).toThrow(`${name} must use https:`);
  });

  it("creates a client while another client's variable is missing", () => {
    const clients = createServiceClients({ ...ENVIRONMENT, PUSH_SERVER_URL: undefined });

    expect(() => clients.getMailer()).not.toThrow();
  });
});

describe('server addresses', () => {
  it.each(['http://127.0.0.1:8000', 'http://localhost:8000', 'http://[::1]:8000'])(
    'accepts %s without TLS or a token',
    (baseUrl) => {
      expect(readSpeechServerConfig({ SPEECH_SERVER_URL: baseUrl })).toMatchObject({
        baseUrl,
        bearerToken: null,
      });
    }
  );

  it('keeps a path prefix without its trailing slash', () => {
    const config = readSpeechServerConfig({
      ...ENVIRONMENT,
      SPEECH_SERVER_URL: 'https://example.com/speech/',
    });

    expect(config.baseUrl).toBe('https://example.com/speech');
  });

  it.each(['speech.example.com', 'ftp://example.com', 'https://user:password@example.com'])(
    'rejects %s without quoting it',
    (url) => {
      expect(() => readSpeechServerConfig({ ...ENVIRONMENT, SPEECH_SERVER_URL: url })).toThrow(
        new Error(
          'SPEECH_SERVER_URL must be a URL with protocol https: or http: and no credentials'
        )
      );
    }
  );

  it('trims the newline from a token', () => {
    expect(
      readSpeechServerConfig({ ...ENVIRONMENT, SPEECH_SERVER_TOKEN: 'token\n' }).bearerToken
    ).toBe('token');
  });

  it('sends captions to the speech server by default', () => {
    expect(readCaptionServerConfig(ENVIRONMENT).baseUrl).toBe('https://speech.example.com');
  });

  it('sends captions to CAPTION_SERVER_URL when it is set', () => {
    const config = readCaptionServerConfig({
      ...ENVIRONMENT,
      CAPTION_SERVER_URL: 'https://captions.example.com',
    });

    expect(config.baseUrl).toBe('https://captions.example.com');
  });
});

it.each(['4096', '32k'])('rejects LANGUAGE_CONTEXT_TOKENS=%s', (value) => {
  expect(() =>
    readLanguageServerConfig({ ...ENVIRONMENT, LANGUAGE_CONTEXT_TOKENS: value })
  ).toThrow('LANGUAGE_CONTEXT_TOKENS must be an integer of at least 16384');
});

it.each([
  ['smtps://mail.example.com', { host: 'mail.example.com', port: 465, tlsMode: 'implicit' }],
  ['smtp://mail.example.com', { host: 'mail.example.com', port: 587, tlsMode: 'starttls' }],
  ['smtp://[::1]:1025', { host: '::1', port: 1025, tlsMode: 'none' }],
])('derives the connection from SMTP_URL=%s', (url, expected) => {
  expect(readSmtpConfig({ ...ENVIRONMENT, SMTP_URL: url })).toMatchObject(expected);
});
