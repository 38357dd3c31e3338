import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { ClipSelection } from '../../hooks/useClipSelection';
import { useFootageLinks } from '../../hooks/useFootageLinks';
import { spacing } from '../../theme';
import type { Clip } from '../../types/footage';
import { ClipThumbnail, THUMBNAIL_WIDTH } from './ClipThumbnail';

const ITEM_WIDTH = THUMBNAIL_WIDTH + spacing.sm;

interface ClipStripProps {
  clips: Clip[];
  /** Lets a long press start selecting. */
  selection?: ClipSelection;
}

/** The clips of a trip in a row, oldest first. The live clip leads, so that it is in view. */
export function ClipStrip({ clips, selection }: ClipStripProps): ReactElement {
  const { openClip } = useFootageLinks();
  const liveClips = clips.filter((clip) => clip.state === 'recording');
  const savedClips = clips.filter((clip) => clip.state === 'saved');
  return (
    <FlatList
      horizontal
      data={[...liveClips, ...savedClips]}
      initialNumToRender={5}
      windowSize={5}
      getItemLayout={(_clips, index) => ({
        index,
        length: ITEM_WIDTH,
        offset: spacing.lg + index * ITEM_WIDTH,
      })}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
      renderItem={({ item: clip }) => (
        <ClipThumbnail
          clip={clip}
          isSelected={selection?.isActive ? selection.includesClips([clip]) : undefined}
          onPress={() => (selection?.isActive ? selection.toggleClips([clip]) : openClip(clip))}
          onLongPress={selection && (() => selection.toggleClips([clip]))}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
