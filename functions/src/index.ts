import { initializeApp } from 'firebase-admin/app';
import { defineSecret, defineString } from 'firebase-functions/params';

import { createServiceClients } from './clients/createServiceClients';
import { createFunctions } from './createFunctions';

/** Declared as params, so that `firebase deploy` asks for any that functions/.env lacks. */
const REQUIRED_VARIABLE_NAMES = [
  'SMTP_URL',
  'MAIL_FROM',
  'S3_BUCKET_URL',
  'S3_REGION',
  'S3_ACCESS_KEY_ID',
  'SPEECH_SERVER_URL',
  'LANGUAGE_SERVER_URL',
  'LANGUAGE_MODEL',
  'LANGUAGE_CONTEXT_TOKENS',
  'EMBEDDING_SERVER_URL',
  'EMBEDDING_MODEL',
  'PUSH_SERVER_URL',
  'IOS_BUNDLE_ID',
];

const SECRET_NAMES = [
  'SMTP_PASSWORD',
  'S3_SECRET_ACCESS_KEY',
  'SPEECH_SERVER_TOKEN',
  'LANGUAGE_SERVER_TOKEN',
  'EMBEDDING_SERVER_TOKEN',
  'PUSH_SERVER_TOKEN',
];

for (const name of REQUIRED_VARIABLE_NAMES) {
  defineString(name);
}
const secrets = SECRET_NAMES.map((name) => defineSecret(name));

initializeApp();

// At run time, params and secrets are environment variables. `export =` makes each function a
// top-level export; under a named or default export, the CLI would prefix its deployed name.
export = createFunctions(createServiceClients(process.env), { secrets });
