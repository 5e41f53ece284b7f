/** Spacing, corner radii and control sizes, in points. */

export const spacing = { xs: 4, sm: 8, dense: 12, md: 16, lg: 24, xl: 32 };

export const radii = { badge: 8, control: 12, button: 16, card: 20, sheet: 28, full: 999 };

export const sizes = { button: 56, row: 52, touchTarget: 44, chip: 36 };
