export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { badge: 8, tile: 12, button: 14, card: 16, sheet: 24, round: 999 } as const;

export const touchSize = { standard: 48, driving: 56, lock: 72 } as const;

/** Keeps lists and dialogs readable in landscape. */
export const maxContentWidth = 640;

export const motionDurationMs = 200;
