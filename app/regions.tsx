import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { RegionInstructions } from '../src/components/regions/RegionInstructions';
import { RegionList } from '../src/components/regions/RegionList';
import { RegionRemovalDialog } from '../src/components/regions/RegionRemovalDialog';
import { Button, Dialog, Screen, StackHeader } from '../src/components/ui';
import { useRegions } from '../src/hooks/useRegions';
import { strings } from '../src/i18n';
import { spacing } from '../src/theme';

export default function RegionsScreen(): ReactElement {
  const {
    regions,
    unusableRegions,
    currentRegionId,
    isImporting,
    dialog,
    importRegion,
    requestRemoval,
    removeRegion,
    closeDialog,
  } = useRegions();
  return (
    <Screen>
      <StackHeader title={strings.regions.title} />
      <ScrollView contentContainerStyle={styles.content}>
        <RegionList
          regions={[...regions, ...unusableRegions]}
          currentRegionId={currentRegionId}
          onRemove={requestRemoval}
        />
        <Button
          icon="add"
          label={isImporting ? strings.regions.importing : strings.regions.import}
          isBusy={isImporting}
          onPress={importRegion}
        />
        <RegionInstructions />
      </ScrollView>
      {dialog?.kind === 'refusal' && (
        <Dialog
          icon="alert-circle"
          tone="warning"
          {...strings.regions.refusals[dialog.cause]}
          dismissLabel={strings.common.close}
          onDismiss={closeDialog}
        />
      )}
      {dialog?.kind === 'removal' && (
        <RegionRemovalDialog
          region={dialog.region}
          onConfirm={() => removeRegion(dialog.region)}
          onDismiss={closeDialog}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
