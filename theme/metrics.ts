export type Spacing = 0 | 4 | 8 | 12 | 16 | 24 | 32;

export const SCREEN_MARGIN = 16;
export const MIN_TARGET_SIZE = 44;
export const HEADER_HEIGHT = 56;
export const RADIUS = { control: 4, card: 8, sheet: 16 };
export const MOTION_DURATION_MS = 200;
export const DISABLED_OPACITY = 0.45;

/** The largest text scale that fits where space is fixed: on artwork, in bars, in one-line rows. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

export const ARTWORK_SHADOW = '0 12px 32px rgba(0, 0, 0, 0.35)';
export const TOAST_SHADOW = '0 4px 16px rgba(0, 0, 0, 0.3)';

export const TEXT_VARIANTS = {
  display: {
    fontFamily: 'BricolageGrotesque_700Bold',
    fontSize: 34,
    lineHeight: 38,
    letterSpacing: -0.7,
  },
  heading: {
    fontFamily: 'BricolageGrotesque_700Bold',
    fontSize: 22,
    lineHeight: 26,
    letterSpacing: -0.3,
  },
  bodyStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 22 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 22 },
  captionStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 14, lineHeight: 20 },
  badge: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: 'Inter_600SemiBold',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** A detail screen's title is set smaller when it would take more than about three lines. */
export function getTitleVariant(title: string): TextVariant {
  return title.length > 48 ? 'heading' : 'display';
}
