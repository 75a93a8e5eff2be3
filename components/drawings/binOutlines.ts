import type { BinShape } from '@/domain/types'

export const DRAWING_WIDTH = 110
export const DRAWING_HEIGHT = 158

export type BinOutline = {
  wallPath: string
  roofPath: string
  roofSeamPath: string
  legPath?: string
  hasRoofCap: boolean
  /** The y of the grain surface when the bin is full, and when it is empty. */
  fullY: number
  emptyY: number
}

const ROUND_BIN = {
  roofPath: 'M5 37L48 10H62L105 37Z',
  roofSeamPath: 'M30 36L51 11M55 36V11M80 36L59 11',
  hasRoofCap: true,
  fullY: 36,
}

export const BIN_OUTLINES: Record<BinShape, BinOutline> = {
  roundFlat: { ...ROUND_BIN, wallPath: 'M10 36H100V152H10Z', emptyY: 152 },
  roundHopper: {
    ...ROUND_BIN,
    wallPath: 'M10 36H100V112L61 140H49L10 112Z',
    legPath: 'M12 112V153M98 112V153M34 128V153M76 128V153M12 150L34 130M98 150L76 130',
    emptyY: 140,
  },
  rectFlat: {
    wallPath: 'M6 74H104V152H6Z',
    roofPath: 'M2 75L20 52L55 40L90 52L108 75Z',
    roofSeamPath: 'M20 52V74M55 40V74M90 52V74',
    hasRoofCap: false,
    fullY: 74,
    emptyY: 152,
  },
}
