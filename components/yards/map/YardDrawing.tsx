import type { ReactNode } from 'react'

import type { LayoutElement, Yard } from '@/domain/types'
import { useFarm } from '@/hooks/useFarm'

import { MapElement, type ElementInteraction } from './MapElement'
import { MapGround } from './MapGround'
import { RoadEdge } from './RoadEdge'

type Props = ElementInteraction & { yard: Yard; elements: LayoutElement[]; scale: number }

/** The content of the map layer, for the editor and for Farm home. */
export function YardDrawing({ yard, elements, scale, ...interaction }: Props): ReactNode {
  const { bins, grainTypes } = useFarm()
  const binsById = new Map(bins.map((bin) => [bin.id, bin]))
  const roads = elements.filter((element) => element.kind === 'road')

  return (
    <>
      <MapGround yard={yard} scale={scale} />
      {/* Every edge is under every road surface, so roads join without a seam. */}
      {roads.map((road) => (
        <RoadEdge key={road.id} element={road} scale={scale} drag={interaction.drag} />
      ))}
      {elements.map((element) => (
        <MapElement
          key={element.id}
          element={element}
          bin={element.binId ? binsById.get(element.binId) : undefined}
          grainTypes={grainTypes}
          scale={scale}
          {...interaction}
        />
      ))}
    </>
  )
}
