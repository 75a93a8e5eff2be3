import { useNavigation } from '@react-navigation/native'
import MapIcon from 'lucide-react-native/icons/map'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { GrainLegend } from '@/components/farms/GrainLegend'
import { TutorialLink } from '@/components/tutorials/TutorialLink'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { EmptyState } from '@/components/ui/EmptyState'
import { TextButton } from '@/components/ui/TextButton'
import { Spacing } from '@/constants/layout'
import { getContentBounds } from '@/domain/layout/elements'
import { canEdit } from '@/domain/permissions'
import type { Yard } from '@/domain/types'
import { useFarm } from '@/hooks/useFarm'
import { useYardElements } from '@/hooks/yards/useYardElements'
import { useYardGrainNames } from '@/hooks/yards/useYardGrainNames'

import { YardPreview } from './YardPreview'

type Props = { yard: Yard; onOpenBin: (binId: string) => void }

export function YardCard({ yard, onOpenBin }: Props): ReactNode {
  const navigation = useNavigation()
  const { permissions, grainTypes } = useFarm()
  const grainNames = useYardGrainNames(yard.id)
  const elements = useYardElements(yard.id)
  const contentBounds = getContentBounds(elements)

  function openLayout(): void {
    navigation.navigate('YardLayout', { farmId: yard.farmId, yardId: yard.id })
  }

  if (!contentBounds) {
    return canEdit(permissions) ? (
      <EmptyState title="Nothing in this yard yet" message="Drag your bins onto the map.">
        <Button label="Draw this yard" icon={MapIcon} onPress={openLayout} />
        <TutorialLink tutorialId="drawing-a-yard" />
      </EmptyState>
    ) : (
      <EmptyState
        title="Nothing in this yard yet"
        message="Its bins show here once the owner or an editor draws them."
      />
    )
  }

  return (
    <Card style={styles.card}>
      <YardPreview
        yard={yard}
        elements={elements}
        contentBounds={contentBounds}
        onOpenBin={onOpenBin}
        onOpenLayout={openLayout}
      />
      <View style={styles.footer}>
        <View style={styles.legend}>
          <GrainLegend grainNames={grainNames} grainTypes={grainTypes} />
        </View>
        <TextButton label="Open map" onPress={openLayout} />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    paddingHorizontal: Spacing.lg,
    paddingVertical: Spacing.sm,
  },
  legend: { flex: 1, paddingBottom: Spacing.xs },
})
