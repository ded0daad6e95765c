export type Environment = Partial<Record<string, string>>;

export interface HttpServerConfig {
  /** The variable that holds `baseUrl`. Error messages name it in place of the address. */
  variableName: string;
  /** Has no trailing slash. */
  baseUrl: string;
  bearerToken: string | null;
}

export interface ModelServerConfig extends HttpServerConfig {
  model: string;
}

export interface LanguageServerConfig extends ModelServerConfig {
  contextTokenCount: number;
}

export interface PushServerConfig extends HttpServerConfig {
  iosBundleId: string;
}

export interface S3Config {
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export interface SmtpConfig {
  host: string;
  port: number;
  tlsMode: 'implicit' | 'starttls' | 'none';
  credentials: { user: string; pass: string } | null;
  from: string;
}

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
const MIN_CONTEXT_TOKEN_COUNT = 16_384;
const SMTP_IMPLICIT_TLS_PORT = 465;
const SMTP_SUBMISSION_PORT = 587;

/** Treats an empty variable as unset, and trims the newline that a secret from a file ends with. */
function findVariable(environment: Environment, name: string): string | null {
  const value = environment[name]?.trim() ?? '';
  return value === '' ? null : value;
}

function requireVariable(environment: Environment, name: string): string {
  const value = findVariable(environment, name);
  if (value === null) {
    throw new Error(`Environment variable ${name} is not set`);
  }
  return value;
}

function requireUrl(environment: Environment, name: string, protocols: string[]): URL {
  const value = requireVariable(environment, name);
  const url = URL.canParse(value) ? new URL(value) : null;
  if (!url || !protocols.includes(url.protocol) || url.username || url.password) {
    throw new Error(
      `${name} must be a URL with protocol ${protocols.join(' or ')} and no credentials`
    );
  }
  return url;
}

function isLoopback(url: URL): boolean {
  return LOOPBACK_HOSTNAMES.includes(url.hostname);
}

function requireBaseUrl(environment: Environment, name: string): string {
  const url = requireUrl(environment, name, ['https:', 'http:']);
  if (url.protocol === 'http:' && !isLoopback(url)) {
    throw new Error(`${name} must use https: unless its host is a loopback address`);
  }
  return url.origin + url.pathname.replace(/\/+$/, '');
}

/** The servers have no authentication of their own, so a remote one needs its proxy's token. */
function readHttpServerConfig(
  environment: Environment,
  urlName: string,
  tokenName: string
): HttpServerConfig {
  const baseUrl = requireBaseUrl(environment, urlName);
  const bearerToken = isLoopback(new URL(baseUrl))
    ? findVariable(environment, tokenName)
    : requireVariable(environment, tokenName);
  return { variableName: urlName, baseUrl, bearerToken };
}

export function readSpeechServerConfig(environment: Environment): HttpServerConfig {
  return readHttpServerConfig(environment, 'SPEECH_SERVER_URL', 'SPEECH_SERVER_TOKEN');
}

/** Falls back to the speech server, where a caption waits for any running transcription. */
export function readCaptionServerConfig(environment: Environment): HttpServerConfig {
  return findVariable(environment, 'CAPTION_SERVER_URL')
    ? readHttpServerConfig(environment, 'CAPTION_SERVER_URL', 'SPEECH_SERVER_TOKEN')
    : readSpeechServerConfig(environment);
}

export function readLanguageServerConfig(environment: Environment): LanguageServerConfig {
  const server = readHttpServerConfig(environment, 'LANGUAGE_SERVER_URL', 'LANGUAGE_SERVER_TOKEN');
  const model = requireVariable(environment, 'LANGUAGE_MODEL');
  const contextTokenCount = Number(requireVariable(environment, 'LANGUAGE_CONTEXT_TOKENS'));
  if (!Number.isInteger(contextTokenCount) || contextTokenCount < MIN_CONTEXT_TOKEN_COUNT) {
    throw new Error(
      `LANGUAGE_CONTEXT_TOKENS must be an integer of at least ${MIN_CONTEXT_TOKEN_COUNT}`
    );
  }
  return { ...server, model, contextTokenCount };
}

export function readEmbeddingServerConfig(environment: Environment): ModelServerConfig {
  return {
    ...readHttpServerConfig(environment, 'EMBEDDING_SERVER_URL', 'EMBEDDING_SERVER_TOKEN'),
    model: requireVariable(environment, 'EMBEDDING_MODEL'),
  };
}

export function readPushServerConfig(environment: Environment): PushServerConfig {
  return {
    ...readHttpServerConfig(environment, 'PUSH_SERVER_URL', 'PUSH_SERVER_TOKEN'),
    iosBundleId: requireVariable(environment, 'IOS_BUNDLE_ID'),
  };
}

export function readS3Config(environment: Environment): S3Config {
  return {
    bucketUrl: requireBaseUrl(environment, 'S3_BUCKET_URL'),
    region: requireVariable(environment, 'S3_REGION'),
    accessKeyId: requireVariable(environment, 'S3_ACCESS_KEY_ID'),
    secretAccessKey: requireVariable(environment, 'S3_SECRET_ACCESS_KEY'),
  };
}

function getSmtpTlsMode(url: URL): SmtpConfig['tlsMode'] {
  if (url.protocol === 'smtps:') {
    return 'implicit';
  }
  return isLoopback(url) ? 'none' : 'starttls';
}

export function readSmtpConfig(environment: Environment): SmtpConfig {
  const url = requireUrl(environment, 'SMTP_URL', ['smtps:', 'smtp:']);
  const tlsMode = getSmtpTlsMode(url);
  const defaultPort = tlsMode === 'implicit' ? SMTP_IMPLICIT_TLS_PORT : SMTP_SUBMISSION_PORT;
  const user = findVariable(environment, 'SMTP_USER');
  return {
    // `hostname` keeps the brackets of an IPv6 address.
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: url.port ? Number(url.port) : defaultPort,
    tlsMode,
    credentials: user ? { user, pass: requireVariable(environment, 'SMTP_PASSWORD') } : null,
    from: requireVariable(environment, 'MAIL_FROM'),
  };
}
