import { delay } from 'es-toolkit';

const POLL_INTERVAL_MS = 100;

/** Long enough for a chain of function cold starts on two cores. */
const DEFAULT_TIMEOUT_MS = 90_000;

/** Polls `getValue`, and returns its first truthy result. */
export async function waitUntil<Value>(
  getValue: () => Value | Promise<Value>,
  { timeoutMs = DEFAULT_TIMEOUT_MS } = {}
): Promise<NonNullable<Value>> {
  const deadlineMs = performance.now() + timeoutMs;
  while (performance.now() < deadlineMs) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`No truthy result within timeoutMs=${timeoutMs} from ${getValue.toString()}`);
}
