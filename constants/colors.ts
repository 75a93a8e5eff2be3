export const Colors = {
  primary: '#2E7D32',
  primaryDark: '#1B5E20',
  primaryDeepest: '#0C3A24',
  lime: '#AEEA00',

  page: '#F8FAF7',
  pageCircle: '#ECF5E4',
  card: '#FFFFFF',
  field: '#F4F7F2',
  track: '#E9EFE7',
  disabled: '#DDE5DB',
  border: '#E2E8F0',
  divider: '#F1F5F9',
  backdrop: 'rgba(12, 24, 17, 0.45)',
  transparent: 'transparent',

  text: '#1B1B1B',
  textSecondary: '#566376',
  textOnDark: '#FFFFFF',
  danger: '#B42318',

  heroCaption: '#EAF6EA',
  heroCircle: 'rgba(174, 234, 0, 0.1)',
  heroButton: 'rgba(6, 32, 19, 0.4)',
  heroTrack: 'rgba(255, 255, 255, 0.18)',
} as const

export const Gradients = {
  hero: [Colors.primaryDeepest, '#17663A', Colors.primary],
  pageFade: [`${Colors.page}00`, Colors.page],
  activeTab: [Colors.primary, Colors.primaryDark],
} as const

/** Per status: its text, a tile or badge behind that text, and a card's surface and border. */
export const Tones = {
  success: { text: Colors.primaryDark, tile: '#E8F5E9', surface: '#F0FDF4', border: '#CDE5CF' },
  warning: { text: '#854D0E', tile: '#FEF3C7', surface: '#FFFBEB', border: '#F6DE9B' },
  danger: { text: Colors.danger, tile: '#FEE9E7', surface: '#FFF5F4', border: '#F6C6C1' },
  info: { text: '#1D4ED8', tile: '#E8EFFE', surface: '#F4F7FF', border: '#C9D8FA' },
  neutral: { text: '#475569', tile: '#EEF2F6', surface: '#F7F9FB', border: Colors.border },
} as const

export type Tone = keyof typeof Tones

export const BuiltInGrainColors: ReadonlyMap<string, string> = new Map([
  ['wheat', '#DFA02B'],
  ['corn', '#F2CF3D'],
  ['barley', '#B5653A'],
  ['canola', '#6F5BB5'],
  ['soybeans', '#6BA539'],
  ['oats', '#2F97A3'],
])

export const CustomGrainColors: readonly string[] = [
  '#C2528B',
  '#3B6FD4',
  '#1F7A5C',
  '#E2703A',
  '#7A4B3A',
  '#8A8F2A',
  '#9C3D54',
  '#5FB0E0',
  '#B48AD6',
  '#44546A',
]

export const SteelColors = {
  wall: '#F1F5F4',
  roof: '#D5DDDC',
  outline: '#B7C3C1',
  frame: '#9AA8A6',
} as const
