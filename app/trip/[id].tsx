import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FootageNotFound } from '../../src/components/library/FootageNotFound';
import { TripView } from '../../src/components/trip/TripView';
import { useTripDetail } from '../../src/hooks/useTripDetail';

export default function TripScreen(): ReactElement {
  const { id, summary } = useLocalSearchParams<{ id: string; summary?: string }>();
  const detail = useTripDetail(id);
  if (!detail) return <FootageNotFound kind="trip" />;
  return <TripView detail={detail} isSummary={summary === '1'} />;
}
