// Expo transpiles only this file, so importing another TypeScript module needs a loader.
import 'tsx/cjs';

import path from 'node:path';

import { createAppConfig } from '../app.config';

export default {
  ...createAppConfig('../assets'),
  platforms: ['ios', 'android', 'web'],
  web: { favicon: path.join(__dirname, '../assets/icon.png') },
};
