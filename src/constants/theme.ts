export const colors = {
  primary: '#2463EB',
  primaryTint: '#EFF6FF',
  primaryBorder: '#91C3FD',
  primaryDeep: '#1E3A8A',
  ink: '#111827',
  muted: '#4B5563',
  outline: '#6B7280',
  border: '#E5E7EB',
  fill: '#F3F4F6',
  page: '#F9FAFB',
  white: '#FFFFFF',
  error: '#DC2828',
  amber: '#D97706',
  slate: '#0F172A',
  scrim: 'rgba(0, 0, 0, 0.4)',
  onSlateTint: 'rgba(255, 255, 255, 0.14)',
  onSlateGood: '#6EE7B7',
  onSlateBad: '#FCA5A5',
} as const

/** Each text colour reaches 7:1 on its ground and on white, so Quick Log can use them too. */
export const tones = {
  good: { ground: '#DCFCE7', text: '#14532D' },
  warning: { ground: '#FEF3C7', text: '#713F12' },
  bad: { ground: '#FEE2E2', text: '#7F1D1D' },
  info: { ground: '#DBEAFE', text: colors.primaryDeep },
  neutral: { ground: colors.fill, text: '#374151' },
} as const

export type Tone = keyof typeof tones

// Until Inter arrives, and for a letter that it lacks, a browser would use a serif.
const FALLBACK = process.env.EXPO_OS === 'web' ? ', sans-serif' : ''

export const fonts = {
  regular: `Inter_400Regular${FALLBACK}`,
  medium: `Inter_500Medium${FALLBACK}`,
  semibold: `Inter_600SemiBold${FALLBACK}`,
  bold: `Inter_700Bold${FALLBACK}`,
} as const

export const typeScale = {
  pageTitle: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32 },
  sheetTitle: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 26 },
  title: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  pill: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
} as const

export const radii = { card: 12, notice: 16, sheet: 20, round: 999 } as const

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const

export const sizes = { touch: 44, button: 48, field: 56, widestPage: 640 } as const

/** Five targets, four gaps and two margins are exactly 360 pt wide. */
export const glove = { target: 64, gap: 6, margin: 8, border: 2 } as const
