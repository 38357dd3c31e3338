import type { Clock } from '../types/device';
import { ProviderError } from '../types/providerError';

export const PROVIDER_TIMEOUT_MS = 10_000;
export const RATE_LIMIT_BACKOFF_MS = 30_000;

/** Runs a `Directions` or `PlaceSearch` request and rejects with `timeout` after 10 s. */
export async function runProviderRequest<Result>(
  clock: Clock,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  let cancelTimer = (): void => {};
  const timeout = new Promise<never>((_resolve, reject) => {
    cancelTimer = clock.startTimer(
      () => reject(new ProviderError('timeout', `no response within ${PROVIDER_TIMEOUT_MS} ms`)),
      PROVIDER_TIMEOUT_MS,
    );
  });
  try {
    return await Promise.race([sendRequest(), timeout]);
  } finally {
    cancelTimer();
  }
}
