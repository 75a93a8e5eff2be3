import Bean from 'lucide-react-native/icons/bean'
import Flower from 'lucide-react-native/icons/flower'
import Sprout from 'lucide-react-native/icons/sprout'
import Wheat from 'lucide-react-native/icons/wheat'
import type { ReactNode } from 'react'

import { IconTile } from '@/components/ui/IconTile'
import { Colors } from '@/constants/colors'
import { useFarm } from '@/hooks/useFarm'
import { getGrainColor } from '@/utils/grainColor'

const GRAIN_ICONS = new Map([
  ['canola', Flower],
  ['corn', Sprout],
  ['soybeans', Bean],
  ['peas', Bean],
])

export function GrainTile({ grainName }: { grainName: string }): ReactNode {
  const { grainTypes } = useFarm()
  // White does not show on corn's yellow.
  const text = grainName === 'corn' ? Colors.primaryDeepest : Colors.textOnDark

  return (
    <IconTile
      icon={GRAIN_ICONS.get(grainName.toLowerCase()) ?? Wheat}
      tone={{ text, tile: getGrainColor(grainName, grainTypes) }}
    />
  )
}
