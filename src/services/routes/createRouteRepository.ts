import { and, desc, eq, getTableColumns } from 'drizzle-orm';
import { createStore } from 'zustand/vanilla';

import type { AppDatabase } from '../../types/database';
import type { RouteListItem, RouteService } from '../../types/route';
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

  return {
    store,
    loadRoutes,

    getRoute(routeId) {
      const [row] = database
        .select({ summary: summaryColumns, points: routeContents.points })
        .from(routes)
        .innerJoin(routeContents, isContentOfRoute)
        .where(eq(routes.id, routeId))
        .all();
      return row ? { ...row.summary, segments: decodeSegments(row.points) } : null;
    },

    getRouteDetail(routeId) {
      const { displayPoints, elevationProfile, skippedPointCount } = routeContents;
      const [row] = database
        .select({ detail: { ...listColumns, elevationProfile, skippedPointCount }, displayPoints })
        .from(routes)
        .innerJoin(routeContents, isContentOfRoute)
        .where(eq(routes.id, routeId))
        .all();
      return row ? { ...row.detail, displaySegments: decodeSegments(row.displayPoints) } : null;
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
