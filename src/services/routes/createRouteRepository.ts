import { and, desc, eq, getTableColumns } from 'drizzle-orm';
import { createStore } from 'zustand/vanilla';

import type { AppDatabase } from '../../types/database';
import type { RouteListItem, RoutePoint, RouteService } from '../../types/route';
import { routeContents, routes } from '../database/schema/routes';
import { normalizeRouteName } from './routeName';
import { decodeSegments } from './segmentCodec';

export type RouteContent = Omit<typeof routeContents.$inferSelect, 'routeId'>;

export interface RouteRepository extends RouteService {
  /** The id of the route that has the same embedded name, points and segment breaks. */
  findDuplicateId(pointCount: number, content: RouteContent): string | null;
  addRoute(route: RouteListItem, content: RouteContent): void;
}

export function createRouteRepository({ database }: { database: AppDatabase }): RouteRepository {
  const store = createStore<{ routes: RouteListItem[] }>(() => ({ routes: [] }));
  const { sequence, ...listColumns } = getTableColumns(routes);
  const { outline: _outline, climbM: _climb, descentM: _descent, ...summaryColumns } = listColumns;
  const isContentOfRoute = eq(routeContents.routeId, routes.id);

  function loadRoutes(): void {
    const rows = database.select(listColumns).from(routes).orderBy(desc(sequence)).all();
    store.setState({ routes: rows });
  }

  /** Reads raw values, because Drizzle's row mapping can turn a blob into text without Buffer. */
  function readSegments(routeId: string, column: 'points' | 'displayPoints'): RoutePoint[][] {
    const [[bytes]] = database
      .select({ bytes: routeContents[column] })
      .from(routeContents)
      .where(eq(routeContents.routeId, routeId))
      .values();
    return decodeSegments(bytes);
  }

  return {
    store,
    loadRoutes,

    getRoute(routeId) {
      const [row] = database
        .select(summaryColumns)
        .from(routes)
        .where(eq(routes.id, routeId))
        .all();
      return row ? { ...row, segments: readSegments(routeId, 'points') } : null;
    },

    getRouteDetail(routeId) {
      const { elevationProfile, skippedPointCount } = routeContents;
      const [row] = database
        .select({ ...listColumns, elevationProfile, skippedPointCount })
        .from(routes)
        .innerJoin(routeContents, isContentOfRoute)
        .where(eq(routes.id, routeId))
        .all();
      return row ? { ...row, displaySegments: readSegments(routeId, 'displayPoints') } : null;
    },

    findDuplicateId(pointCount, { embeddedName, points }) {
      const [row] = database
        .select({ id: routes.id })
        .from(routes)
        .innerJoin(routeContents, isContentOfRoute)
        .where(
          and(
            eq(routes.pointCount, pointCount),
            eq(routeContents.embeddedName, embeddedName),
            eq(routeContents.points, points),
          ),
        )
        .all();
      return row?.id ?? null;
    },

    addRoute(route, content) {
      database.transaction((transaction) => {
        transaction.insert(routes).values(route).run();
        transaction
          .insert(routeContents)
          .values({ routeId: route.id, ...content })
          .run();
      });
      store.setState((state) => ({ routes: [route, ...state.routes] }));
    },

    renameRoute(routeId, enteredName) {
      const name = normalizeRouteName(enteredName);
      if (!name) throw new RangeError(`name must not be blank, received "${enteredName}"`);
      database.update(routes).set({ name }).where(eq(routes.id, routeId)).run();
      loadRoutes();
    },

    deleteRoute(routeId) {
      database.transaction((transaction) => {
        transaction.delete(routeContents).where(eq(routeContents.routeId, routeId)).run();
        transaction.delete(routes).where(eq(routes.id, routeId)).run();
      });
      loadRoutes();
    },
  };
}
