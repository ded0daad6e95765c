import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteField, type DocumentData } from 'firebase/firestore';
import type { z } from 'zod';

import { getEntity } from './requests';

export type FieldCase = [description: string, fields: DocumentData];

/** A time that never equals `request.time`. */
export const CLIENT_TIME = new Date('2026-03-02T09:00:00Z');

/** Defines one test for each case, which passes the case's fields to `writeFields`. */
export function describeValidation(
  operation: string,
  writeFields: (fields: DocumentData) => Promise<unknown>,
  { valid, invalid }: { valid: FieldCase[]; invalid: FieldCase[] }
): void {
  describe(`${operation} validation`, () => {
    it.each(valid)('accepts %s', (_description, fields) => assertSucceeds(writeFields(fields)));
    it.each(invalid)('rejects %s', (_description, fields) => assertFails(writeFields(fields)));
  });
}

/** Defines a test that fails when `schema` requires a field that the test data lacks. */
export function testSchemaConformance(
  schema: z.ZodType,
  createEntity: () => Promise<string>
): void {
  it('accepts an entity that the model schema parses', async () => {
    const snapshot = await getEntity('owner', await createEntity());

    expect(schema.safeParse({ ...snapshot.data(), id: snapshot.id }).error).toBeUndefined();
  });
}

export function getValueCases(key: string, values: readonly unknown[]): FieldCase[] {
  return values.map((value) => [`${key}=${JSON.stringify(value)}`, { [key]: value }]);
}

/** A Hangul syllable is 3 UTF-8 bytes, and the emoji is 2 UTF-16 code units. */
export function getMaxLengthCases(key: string, maxLength: number): FieldCase[] {
  return [
    [`${key} of ${maxLength} Hangul syllables`, { [key]: '가'.repeat(maxLength) }],
    [`${key} of ${maxLength} emoji`, { [key]: '😀'.repeat(maxLength) }],
  ];
}

export function getInvalidTextCases(key: string, maxLength: number): FieldCase[] {
  return [
    [`${key} of ${maxLength + 1} characters`, { [key]: 'a'.repeat(maxLength + 1) }],
    [`a list as ${key}`, { [key]: ['text'] }],
  ];
}

/** Returns a case with an unknown key, and a case without each key of `validData`. */
export function getInvalidKeyCases(validData: DocumentData): FieldCase[] {
  return [
    ['an unknown key', { unknownKey: true }],
    ...Object.keys(validData).map((key): FieldCase => [`a missing ${key}`, { [key]: undefined }]),
  ];
}

/** Returns an update that adds an unknown key, and an update that deletes each of `keys`. */
export function getInvalidKeyUpdateCases(keys: string[]): FieldCase[] {
  return [
    ['an unknown key', { unknownKey: true }],
    ...keys.map((key): FieldCase => [`the deletion of ${key}`, { [key]: deleteField() }]),
  ];
}
