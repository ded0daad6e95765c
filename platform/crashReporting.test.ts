import * as Sentry from '@sentry/react-native';

import { removeUserContent, startCrashReporting } from './crashReporting';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

const stacktrace = { frames: [{ function: 'saveVersion', lineno: 12 }] };
const event = {
  message: '예산 회의',
  user: { email: '예산@example.com' },
  extra: { title: '예산 회의' },
  breadcrumbs: [{ message: '예산 회의' }],
  exception: { values: [{ type: 'TypeError', value: 'Invalid title 예산 회의', stacktrace }] },
};

it('removes user content from an event', () => {
  expect(JSON.stringify(removeUserContent(event))).not.toContain('예산');
});

it('keeps the error type and the stack frames', () => {
  expect(removeUserContent(event).exception.values).toEqual([{ type: 'TypeError', stacktrace }]);
});

it('starts Sentry with the filter and without breadcrumbs', () => {
  startCrashReporting('https://key@sentry.example.com/1');

  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({ beforeSend: removeUserContent, maxBreadcrumbs: 0 })
  );
});
