import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../contexts/ServicesContext';
import { useLocationAccess } from '../../hooks/useLocationAccess';
import { useRegionCoverage } from '../../hooks/useRegionCoverage';
import { useStartDrive } from '../../hooks/useStartDrive';
import { strings } from '../../i18n';
import { LocationBanner } from '../drive/LocationBanner';
import { Pill } from '../drive/Pill';
import { Banner } from '../ui';

const text = strings.plan;

export function OfflineBanner({
  isFloating = false,
}: {
  isFloating?: boolean;
}): ReactElement | null {
  const isOnline = useStore(useServices().device, (state) => state.isOnline);
  const coverage = useRegionCoverage();
  if (isOnline) return null;
  const detail = coverage === 'inside' ? text.offline.savedOnly : undefined;
  return (
    <Banner
      icon="cloud-offline"
      title={text.offline.title}
      detail={detail}
      isFloating={isFloating}
    />
  );
}

/** The one thing about guidance or position that most needs the user's attention. */
export function MapStatusBanner(): ReactElement | null {
  const { guidance } = useServices();
  const router = useRouter();
  const { startDrive } = useStartDrive();
  const { isGranted } = useLocationAccess();
  const coverage = useRegionCoverage();
  const resumeOffer = useStore(guidance.store, (state) => state.resumeOffer);

  if (resumeOffer) {
    return (
      <Banner
        icon="navigate"
        tone="primary"
        title={text.resume.title}
        detail={text.resume.detail(resumeOffer.name)}
        action={{
          label: text.resume.action,
          onPress: () => startDrive({ target: 'resume', shouldRecord: true }),
        }}
        alternativeAction={{
          label: strings.drive.navigateOnly,
          onPress: () => startDrive({ target: 'resume', shouldRecord: false }),
        }}
        onDismiss={guidance.discardResumeOffer}
        isFloating
      />
    );
  }
  if (!isGranted) return <LocationBanner />;
  if (coverage === 'unknown') {
    return (
      <View role="status" style={styles.centered}>
        <Pill icon="locate">{text.locating}</Pill>
      </View>
    );
  }
  if (coverage === 'inside') return null;
  const action = { label: text.addRegion, onPress: () => router.navigate('/regions') };
  return <Banner icon="map" tone="primary" {...text.outsideRegions} action={action} isFloating />;
}

const styles = StyleSheet.create({ centered: { alignSelf: 'center' } });
