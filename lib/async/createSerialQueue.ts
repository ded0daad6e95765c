export type SerialQueue = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts each operation after the previous one has settled. */
export function createSerialQueue(): SerialQueue {
  let previousOperation: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = previousOperation.then(operation);
    previousOperation = result.catch(() => undefined);
    return result;
  };
}
