export const Motion = {
  pressedScale: 0.97,
  pressSpring: { duration: 180, dampingRatio: 0.8 },
  fillTiming: { duration: 450 },
} as const
