import { z } from 'zod/v3';

import type { Adapters } from '../../types/adapters';
import { MANEUVER_MODIFIERS, MANEUVER_TYPES } from '../../types/directions';
import type { GuidanceTarget } from '../../types/guidance';
import { PLACE_CATEGORIES } from '../../types/place';
import type { RouteService } from '../../types/route';
import type { GuidanceSession } from './GuidanceSession';

/** The target is large and rarely changes, so the progress has a key of its own. */
export const TARGET_KEY = 'wayreel.guidance.target';
export const PROGRESS_KEY = 'wayreel.guidance.progress';

const SAVE_INTERVAL_MS = 15_000;
const MAX_AGE_MS = 12 * 3600 * 1000;

const latLonFields = { lat: z.number(), lon: z.number() };
const indexSchema = z.number().int().nonnegative();

const directionsRouteSchema = z.object({
  distanceM: z.number(),
  durationS: z.number(),
  typicalDurationS: z.number(),
  trafficDurationS: z.number(),
  tollSegments: z.number(),
  viaName: z.string(),
  geometry: z.array(z.object(latLonFields)).min(1),
  waypointIndexes: z.array(indexSchema),
  steps: z.array(
    z.object({
      type: z.enum(MANEUVER_TYPES),
      modifier: z.enum(MANEUVER_MODIFIERS),
      name: z.string(),
      exitNumber: z.nullable(z.number()),
      drivingSide: z.enum(['left', 'right']),
      geometryIndex: indexSchema,
      distanceM: z.number(),
      durationS: z.number(),
    }),
  ),
  speedLimits: z.array(
    z.object({ geometryIndex: indexSchema, speedLimitKmh: z.nullable(z.number()) }),
  ),
});

const targetSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('destination'),
    destination: z.object({
      ...latLonFields,
      id: z.string(),
      name: z.string(),
      category: z.nullable(z.enum([...PLACE_CATEGORIES, 'town', 'street', 'address'])),
      address: z.nullable(z.string()),
    }),
    route: directionsRouteSchema,
  }),
  z.object({
    kind: z.literal('track'),
    routeId: z.string(),
    isReversed: z.boolean(),
    joinAt: z.enum(['nearest', 'start']),
  }),
]);

const progressSchema = z.object({
  savedAtMs: z.number(),
  avoidsTolls: z.boolean(),
  resumeFraction: z.number().min(0).max(1),
});

interface Dependencies extends Pick<Adapters, 'clock' | 'keyValueStore' | 'reportError'> {
  routes: Pick<RouteService, 'getRoute'>;
}

export interface SavedGuidance {
  target: GuidanceTarget;
  avoidsTolls: boolean;
  /** The share of the line that was behind the driver. */
  resumeFraction: number;
}

/** Keeps the running guidance across a kill of the process. No method throws or rejects. */
export interface GuidanceStorage {
  /** Null when nothing is stored, or it is damaged, too old or of a deleted route. */
  readGuidance(): Promise<SavedGuidance | null>;
  /** Writes at once after a change of target, and otherwise every 15 s. */
  saveGuidance(session: GuidanceSession): void;
  clearGuidance(): void;
}

function serializeTarget(target: GuidanceTarget): string {
  if (target.kind === 'destination') return JSON.stringify(target);
  const { route, ...fields } = target;
  return JSON.stringify({ ...fields, routeId: route.id });
}

export function createGuidanceStorage({
  clock,
  keyValueStore,
  reportError,
  routes,
}: Dependencies): GuidanceStorage {
  let lastSave: { target: GuidanceTarget; atMs: number } | null = null;
  let lastWrite = Promise.resolve();

  function enqueueWrite(write: () => Promise<void>): void {
    lastWrite = lastWrite.then(write).catch(reportError);
  }

  function parseTarget(storedValue: string): GuidanceTarget | null {
    const target = targetSchema.parse(JSON.parse(storedValue));
    if (target.kind === 'destination') return target;
    const { routeId, ...fields } = target;
    const route = routes.getRoute(routeId);
    return route && { ...fields, route };
  }

  return {
    async readGuidance() {
      try {
        const storedProgress = await keyValueStore.getItem(PROGRESS_KEY);
        const storedTarget = await keyValueStore.getItem(TARGET_KEY);
        if (storedProgress === null || storedTarget === null) return null;
        const { savedAtMs, ...progress } = progressSchema.parse(JSON.parse(storedProgress));
        if (clock.getWallTimeMs() - savedAtMs > MAX_AGE_MS) return null;
        const target = parseTarget(storedTarget);
        return target && { ...progress, target };
      } catch (error) {
        reportError(error);
        return null;
      }
    },
    saveGuidance({ target, avoidsTolls, coveredFraction }) {
      const nowMs = clock.getMonotonicMs();
      const isNewTarget = lastSave?.target !== target;
      if (lastSave && !isNewTarget && nowMs - lastSave.atMs < SAVE_INTERVAL_MS) return;
      lastSave = { target, atMs: nowMs };
      const savedAtMs = clock.getWallTimeMs();
      enqueueWrite(async () => {
        if (isNewTarget) {
          // A kill between the writes must not pair the new target with the old progress.
          await keyValueStore.removeItem(PROGRESS_KEY);
          await keyValueStore.setItem(TARGET_KEY, serializeTarget(target));
        }
        const progress = { savedAtMs, avoidsTolls, resumeFraction: coveredFraction };
        await keyValueStore.setItem(PROGRESS_KEY, JSON.stringify(progress));
      });
    },
    clearGuidance() {
      lastSave = null;
      enqueueWrite(() => keyValueStore.removeItem(PROGRESS_KEY));
      enqueueWrite(() => keyValueStore.removeItem(TARGET_KEY));
    },
  };
}
