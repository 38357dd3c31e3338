import Ionicons from '@expo/vector-icons/Ionicons';
import type { AutoGlyphByCodepoint, ManeuverImage } from '@iternio/react-native-auto-play';

import maneuverImages from '../../../assets/maneuverImages.json';
import type { Maneuver } from '../../types/directions';
import type { IconName } from '../../types/icon';
import { getManeuverShape, getShapeKey, MANEUVER_SHAPE_SIZE } from '../../utils/maneuverShape';

/** The font file that plugins/withCarDisplay.ts adds to the native projects. */
export const ICON_FONT_NAME = 'Ionicons';

const imageUris: Record<string, string> = maneuverImages.uris;

export function createGlyph(icon: IconName): AutoGlyphByCodepoint {
  return { type: 'glyph', codepoint: Number(Ionicons.glyphMap[icon]) };
}

/** The phone's drawing of `maneuver` as a bitmap, since car templates cannot draw paths. */
export function createManeuverImage(maneuver: Maneuver): ManeuverImage {
  const uri = imageUris[getShapeKey(getManeuverShape(maneuver))];
  const size = { width: MANEUVER_SHAPE_SIZE, height: MANEUVER_SHAPE_SIZE };
  return { type: 'asset', image: { uri, ...size, scale: maneuverImages.scale } };
}
