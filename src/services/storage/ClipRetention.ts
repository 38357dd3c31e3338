import type { Clock } from '../../types/device';
import type { Unsubscribe } from '../../types/store';

/** `clip` prevents pruning. `file` also defers the unlink after a manual delete. */
type RetentionScope = 'clip' | 'file';

interface Retainer {
  clipId: string;
  scope: RetentionScope;
  /** Monotonic. */
  expiresMs: number;
}

/** Tracks which clips are in use. */
export class ClipRetention {
  private readonly retainers = new Set<Retainer>();

  constructor(private readonly clock: Clock) {}

  addRetainer(clipId: string, scope: RetentionScope, durationMs = Infinity): Unsubscribe {
    const retainer = { clipId, scope, expiresMs: this.clock.getMonotonicMs() + durationMs };
    this.removeExpiredRetainers();
    this.retainers.add(retainer);
    return () => {
      this.retainers.delete(retainer);
    };
  }

  isClipRetained(clipId: string): boolean {
    this.removeExpiredRetainers();
    return [...this.retainers].some((retainer) => retainer.clipId === clipId);
  }

  isFileRetained(clipId: string): boolean {
    return [...this.retainers].some(
      (retainer) => retainer.clipId === clipId && retainer.scope === 'file',
    );
  }

  private removeExpiredRetainers(): void {
    const nowMs = this.clock.getMonotonicMs();
    for (const retainer of this.retainers) {
      if (retainer.expiresMs <= nowMs) this.retainers.delete(retainer);
    }
  }
}
