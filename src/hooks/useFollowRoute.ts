import { useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { getJoinChoice, type JoinChoice } from '../services/routes/getJoinChoice';
import type { RouteDetailModel } from './useRouteDetail';
import { useStartDrive } from './useStartDrive';

type JoinPoint = 'start' | 'nearest';

export interface JoinQuestion extends JoinChoice {
  answer: (joinAt: JoinPoint) => void;
  dismiss: () => void;
}

interface FollowRoute {
  followRoute: (options: { shouldRecord: boolean }) => void;
  /** Set while a rider who is far from the route chooses where to join it. */
  joinQuestion: JoinQuestion | null;
}

export function useFollowRoute({ route: detail, isReversed }: RouteDetailModel): FollowRoute {
  const { location, routes } = useServices();
  const { startDrive } = useStartDrive();
  const [joinQuestion, setJoinQuestion] = useState<JoinQuestion | null>(null);

  function followRoute({ shouldRecord }: { shouldRecord: boolean }): void {
    function joinRoute(joinAt: JoinPoint): void {
      setJoinQuestion(null);
      const route = routes.getRoute(detail.id);
      if (route) startDrive({ target: { kind: 'track', route, isReversed, joinAt }, shouldRecord });
    }

    const choice = getJoinChoice(detail.displaySegments, location.store.getState().fix);
    if (typeof choice === 'string') return joinRoute(choice);
    setJoinQuestion({ ...choice, answer: joinRoute, dismiss: () => setJoinQuestion(null) });
  }

  return { followRoute, joinQuestion };
}
