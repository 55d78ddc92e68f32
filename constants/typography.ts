export const FONT_FAMILIES = {
  regular: 'GoogleSans-Regular',
  medium: 'GoogleSans-Medium',
  bold: 'GoogleSans-Bold',
  serif: 'Fraunces-SemiBold',
};

export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_VARIANTS = {
  display: { size: 32, lineHeight: 40, weight: 'serif' },
  wordmark: { size: 28, lineHeight: 36, weight: 'serif' },
  heading: { size: 32, lineHeight: 38, weight: 'bold' },
  title: { size: 28, lineHeight: 34, weight: 'bold' },
  subtitle: { size: 20, lineHeight: 28, weight: 'bold' },
  quote: { size: 20, lineHeight: 28, weight: 'medium' },
  header: { size: 17, lineHeight: 24, weight: 'bold' },
  button: { size: 16, lineHeight: 22, weight: 'bold' },
  body: { size: 15, lineHeight: 22, weight: 'regular' },
  caption: { size: 13, lineHeight: 19, weight: 'regular' },
  label: { size: 12, lineHeight: 18, weight: 'bold' },
  small: { size: 12, lineHeight: 18, weight: 'medium' },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The font scale limit of text inside a control of fixed size, such as a badge or a tab. */
export const COMPACT_FONT_SCALE = 1.2;

/** The font scale limit of buttons, headers and footers, which would otherwise fill a small screen. */
export const PINNED_FONT_SCALE = 1.3;
