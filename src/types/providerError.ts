export type ProviderErrorCode = 'timeout' | 'rateLimited' | 'unreachable' | 'outsideRegions';

/** An expected failure of `Directions` or `PlaceSearch`. `rateLimited` is HTTP 429. */
export class ProviderError extends Error {
  constructor(
    readonly code: ProviderErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'ProviderError';
  }
}
