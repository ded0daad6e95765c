import { z } from 'zod';

import { createStorageServices } from '~/tests/unit/createStorageServices';

import { openStorage } from './migrations';

let services;

beforeEach(() => {
  services = createStorageServices();
});

it('stores format version 1 in a new scope', async () => {
  const storage = await openStorage('device', services);

  expect(await storage.readValue('formatVersion', z.int())).toBe(1);
});

it('runs no migration on a new scope', async () => {
  const migration = jest.fn();

  await openStorage('device', services, [migration]);

  expect(migration).not.toHaveBeenCalled();
});

it('runs a migration once on an older scope', async () => {
  const migration = jest.fn();
  await openStorage('device', services, []);

  await openStorage('device', services, [migration]);
  await openStorage('device', services, [migration]);

  expect(migration).toHaveBeenCalledTimes(1);
});

it('runs a failed migration again at the next launch', async () => {
  const migration = jest.fn().mockRejectedValueOnce(new Error('Disk is full'));
  await openStorage('device', services, []);
  await expect(openStorage('device', services, [migration])).rejects.toThrow('Disk is full');

  await openStorage('device', services, [migration]);

  expect(migration).toHaveBeenCalledTimes(2);
});

it('refuses a scope that a newer build has written', async () => {
  await openStorage('device', services, [jest.fn()]);

  await expect(openStorage('device', services, [])).rejects.toThrow('formatVersion=2');
});
