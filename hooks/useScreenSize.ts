import { useWindowDimensions } from 'react-native'

const MIN_REGULAR_WIDTH = 350
const MIN_REGULAR_HEIGHT = 700

type ScreenSize = {
  /** A small phone, or a larger one with large system text. */
  isNarrow: boolean
  isShort: boolean
}

export function useScreenSize(): ScreenSize {
  const { width, height, fontScale } = useWindowDimensions()
  return { isNarrow: width / fontScale < MIN_REGULAR_WIDTH, isShort: height < MIN_REGULAR_HEIGHT }
}
