export const MapColors = {
  outside: '#F3F6EF',
  boundary: '#BFD0B2',
  ground: '#EAF2E2',
  grid: '#DCE7D3',
  scrim: 'rgba(243, 246, 239, 0.94)',
  shadow: 'rgba(27, 60, 32, 0.13)',

  road: '#E6DECB',
  roadEdge: '#D2C6A8',
  roadText: '#5C5340',

  steel: '#AEBBB8',
  roofRib: '#DCE3E1',
  hopperLeg: '#7C8A88',
  emptyLevel: '#E3E9E7',
  aboveDry: '#B45309',

  shed: '#64788A',
  shedShade: '#55677A',
  dryer: '#B94A2C',
  dryerVent: '#EDB3A2',
} as const
