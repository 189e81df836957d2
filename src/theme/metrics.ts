export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { card: 20, row: 16, pill: 999 };

export const MIN_TOUCH_TARGET = 48;

/** Keeps a view left to right inside a right-to-left layout. */
export const leftToRightStyle = { direction: 'ltr' } as const;
