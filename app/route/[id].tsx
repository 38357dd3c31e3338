import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MissingRoute } from '../../src/components/routes/MissingRoute';
import { RouteDetailView } from '../../src/components/routes/RouteDetailView';
import { useRouteDetail } from '../../src/hooks/useRouteDetail';

export default function RouteScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const model = useRouteDetail(id);
  return model ? <RouteDetailView model={model} /> : <MissingRoute />;
}
