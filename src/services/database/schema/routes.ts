import { customType, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Bounds, LatLon } from '../../../types/geo';
import type { ElevationSample } from '../../../types/route';

// Drizzle's own blob column maps to Buffer, which Hermes lacks.
const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'blob' });

export const routes = sqliteTable('routes', {
  /** Defines "newest", whatever the phone's clock says. */
  sequence: integer('sequence').primaryKey({ autoIncrement: true }),
  id: text('id').notNull().unique(),
  name: text('name').notNull(),
  source: text('source', { enum: ['gpx', 'tcx', 'search'] }).notNull(),
  geometryKind: text('geometry_kind', { enum: ['track', 'route'] }).notNull(),
  pointCount: integer('point_count').notNull(),
  distanceM: real('distance_m').notNull(),
  climbM: real('climb_m'),
  descentM: real('descent_m'),
  bounds: text('bounds', { mode: 'json' }).$type<Bounds>().notNull(),
  outline: text('outline', { mode: 'json' }).$type<LatLon[][]>().notNull(),
  importedAt: text('imported_at').notNull(),
});

/** The large values of a route, apart from `routes` so that the list reads none of them. */
export const routeContents = sqliteTable('route_contents', {
  routeId: text('route_id').primaryKey(),
  /** The name inside the file, or empty. With `points`, it identifies a file imported before. */
  embeddedName: text('embedded_name').notNull(),
  skippedPointCount: integer('skipped_point_count').notNull(),
  elevationProfile: text('elevation_profile', { mode: 'json' })
    .$type<ElevationSample[]>()
    .notNull(),
  displayPoints: bytes('display_points').notNull(),
  points: bytes('points').notNull(),
});
