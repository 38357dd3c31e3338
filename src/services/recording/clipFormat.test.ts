import { describe, expect, it } from 'vitest';

import { DEFAULT_SETTINGS } from '../settings/settingsFormat';
import { selectClipFormat } from './clipFormat';

const CAPABILITIES = {
  rear: { '720p': [30, 60], '1080p': [30, 60], '4K': [30] },
  front: { '720p': [30], '1080p': [30] },
};

function selectFormat({ resolution = '4K', fps = 60, ...request }) {
  return selectClipFormat({
    settings: { ...DEFAULT_SETTINGS, resolution, fps },
    capabilities: CAPABILITIES,
    camera: 'rear',
    throttle: 'none',
    orientation: 'portrait',
    isAudioEnabled: false,
    ...request,
  });
}

describe('selectClipFormat', () => {
  it.each([
    [{}, '4K', 30],
    [{ camera: 'front' }, '1080p', 30],
    [{ resolution: '1080p' }, '1080p', 60],
    [{ resolution: '1080p', throttle: 'serious' }, '1080p', 24],
    [{ throttle: 'critical' }, '1080p', 15],
    [{ camera: 'front', throttle: 'critical' }, '720p', 15],
    [{ resolution: '720p', throttle: 'critical' }, '720p', 15],
  ])('for 4K at 60 fps with %j selects %s at %i fps', (request, resolution, initialFps) => {
    expect(selectFormat(request)).toMatchObject({ resolution, initialFps });
  });

  it('uses the other camera when the chosen one is absent', () => {
    expect(selectFormat({ capabilities: { front: CAPABILITIES.front } })?.camera).toBe('front');
  });

  it('selects nothing without a camera', () => {
    expect(selectFormat({ capabilities: {} })).toBeNull();
  });
});
