import pWaitFor from 'p-wait-for';

const TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 100;

/** Polls `readValue` and returns its first truthy result. `description` appears in the timeout error. */
export function waitUntil<Value>(
  description: string,
  readValue: () => Value | false | null | undefined | Promise<Value | false | null | undefined>,
): Promise<Value> {
  return pWaitFor<Value>(
    async () => {
      const value = await readValue();
      return value ? pWaitFor.resolveWith(value) : false;
    },
    {
      interval: POLL_INTERVAL_MS,
      timeout: {
        milliseconds: TIMEOUT_MS,
        message: new Error(`Timed out after ${TIMEOUT_MS} ms waiting until ${description}`),
      },
    },
  );
}
