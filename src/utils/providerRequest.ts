import type { Clock } from '../types/device';
import { ProviderError } from '../types/providerError';

export const PROVIDER_TIMEOUT_MS = 10_000;
export const RATE_LIMIT_BACKOFF_MS = 30_000;

async function runWithTimeout<Result>(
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

/** Applies the timeout and the backoff to the requests of one `Directions` or `PlaceSearch` client. */
export class ProviderRequester {
  private backoffEndMs = -Infinity;

  constructor(private readonly clock: Clock) {}

  get remainingBackoffMs(): number {
    return Math.max(0, this.backoffEndMs - this.clock.getMonotonicMs());
  }

  /** Rejects with `timeout` after 10 s, and with `rateLimited`, unsent, during a backoff. */
  async runRequest<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
    if (this.remainingBackoffMs > 0) {
      throw new ProviderError('rateLimited', `backoff ends in ${this.remainingBackoffMs} ms`);
    }
    try {
      return await runWithTimeout(this.clock, sendRequest);
    } catch (error) {
      if (error instanceof ProviderError && error.code === 'rateLimited') {
        this.backoffEndMs = this.clock.getMonotonicMs() + RATE_LIMIT_BACKOFF_MS;
      }
      throw error;
    }
  }
}
