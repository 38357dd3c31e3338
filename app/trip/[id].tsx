import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MessageScreen } from '../../src/components/app/MessageScreen';
import { FootageNotFound } from '../../src/components/library/FootageNotFound';
import { TripView } from '../../src/components/trip/TripView';
import { Button } from '../../src/components/ui';
import { useGoBack } from '../../src/hooks/useGoBack';
import { useTripDetail } from '../../src/hooks/useTripDetail';
import { strings } from '../../src/i18n';

export default function TripScreen(): ReactElement {
  const { id, summary } = useLocalSearchParams<{ id: string; summary?: string }>();
  const detail = useTripDetail(id);
  const goBack = useGoBack();
  const isSummary = summary === '1';

  if (detail) return <TripView detail={detail} isSummary={isSummary} />;
  if (!isSummary) return <FootageNotFound kind="trip" />;
  return (
    <MessageScreen icon="videocam-off" {...strings.trip.noVideo}>
      <Button label={strings.common.done} onPress={goBack} />
    </MessageScreen>
  );
}
