import { z } from 'zod';

import { createStorageServices } from '~/tests/unit/createStorageServices';

import { EncryptedStorage } from './EncryptedStorage';

let services;
let storage;

beforeEach(async () => {
  services = createStorageServices();
  storage = await EncryptedStorage.openScope('account.a', services);
  await storage.writeValue('draft', 'budget 예산');
});

it('reads a value after the scope is reopened', async () => {
  const reopenedStorage = await EncryptedStorage.openScope('account.a', services);

  expect(await reopenedStorage.readValue('draft', z.string())).toBe('budget 예산');
});

it('stores no plaintext', () => {
  const storedBytes = Buffer.from(services.items.get('account.a/draft'), 'base64');

  expect(storedBytes.includes('budget')).toBe(false);
});

it('hides a value from another scope', async () => {
  const otherStorage = await EncryptedStorage.openScope('account.b', services);

  expect(await otherStorage.readValue('draft', z.string())).toBeUndefined();
});

it('treats a corrupt value as missing', async () => {
  services.items.set('account.a/draft', 'corrupt');

  expect(await storage.readValue('draft', z.string())).toBeUndefined();
});

it('keeps the key when the keychain is unreadable', async () => {
  const expectedSecret = services.secrets.get('account.a');
  jest.spyOn(services.keychain, 'getSecret').mockRejectedValue(new Error('Keychain is locked'));

  await expect(EncryptedStorage.openScope('account.a', services)).rejects.toThrow('locked');
  expect(services.secrets.get('account.a')).toBe(expectedSecret);
});

it('deletes the values and the key of a destroyed scope', async () => {
  await storage.destroyScope();

  expect([...services.items, ...services.secrets]).toEqual([]);
});

it('stores nothing after the scope is destroyed', async () => {
  await storage.destroyScope();
  await storage.writeValue('draft', 'late write');

  expect(services.items.size).toBe(0);
});
