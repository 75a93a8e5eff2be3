export const Spacing = { xs: 4, sm: 8, md: 12, lg: 16, page: 20, xl: 24 } as const

export const Radius = {
  tile: 14,
  field: 16,
  button: 18,
  card: 24,
  hero: 28,
  sheet: 30,
  dock: 34,
  pill: 999,
} as const

export const Size = {
  icon: 20,
  smallIcon: 16,
  tile: 42,
  touchTarget: 48,
  button: 56,
  field: 58,
  dock: 76,
} as const

export const Shadows = {
  card: '0 6px 20px rgba(0, 0, 0, 0.05)',
  control: '0 2px 8px rgba(0, 0, 0, 0.07)',
  button: '0 8px 20px rgba(46, 125, 50, 0.24)',
  hero: '0 14px 30px rgba(27, 94, 32, 0.2)',
  floating: '0 10px 32px rgba(27, 94, 32, 0.2)',
} as const
