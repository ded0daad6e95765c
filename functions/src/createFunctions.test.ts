import { readdirSync } from 'node:fs';

import { createServiceClients } from './clients/createServiceClients';
import { createFunctions } from './createFunctions';

// Deploy-time discovery also runs without any environment variable.
const functions = createFunctions(createServiceClients({}));

const contracts = readdirSync('api/model')
  .filter((fileName) => !fileName.endsWith('.test.ts'))
  .flatMap((fileName) => Object.values(jest.requireActual(`~/api/model/${fileName}`)))
  .filter((value) => value.requestSchema);

it('exports one callable for each contract', () => {
  const callableNames = Object.keys(functions).filter(
    (name) => functions[name].__endpoint.callableTrigger
  );

  expect(callableNames.toSorted()).toEqual(contracts.map(({ name }) => name).toSorted());
});

it.each(contracts)(
  'validates a request to $name with the contract of that name',
  async ({ name }) => {
    const response = functions[name].run({ data: 'text', auth: { uid: 'user-1' } });

    await expect(response).rejects.toThrow(new RegExp(`^${name}: `));
  }
);
