import type { ReactNode } from 'react'
import { View } from 'react-native'

import { BinDrawing } from '@/components/drawings/BinDrawing'
import { FieldMessage } from '@/components/form/FieldMessage'
import { AppText } from '@/components/ui/AppText'
import { ListCard } from '@/components/ui/ListCard'
import { ListRow } from '@/components/ui/ListRow'
import { Colors } from '@/constants/colors'
import type { Bin } from '@/domain/types'
import { useBinPicker, type BinChoice } from '@/hooks/useBinPicker'
import { describeContents, describeLoadLimit } from '@/utils/describeBin'
import { joinDetails } from '@/utils/formatText'

import { BinLevelDrawing } from './BinLevelDrawing'

const DRAWING_HEIGHT = 58

type Props = Omit<BinChoice, 'selectedBinId'> & { bin?: Bin; plannedBin?: Bin; error?: string }

export function BinSelector({ bin, plannedBin, error, ...choice }: Props): ReactNode {
  const pickBin = useBinPicker()

  return (
    <View>
      <ListCard>
        <ListRow
          title={bin ? joinDetails([bin.name, describeContents(bin)]) : choice.title}
          subtitle={bin && describeLoadLimit(bin, choice.direction)}
          leading={
            bin ? (
              <BinLevelDrawing bin={bin} plannedBin={plannedBin} height={DRAWING_HEIGHT} />
            ) : (
              <BinDrawing shape="roundFlat" height={DRAWING_HEIGHT} />
            )
          }
          trailing={
            <AppText variant="control" color={Colors.primary}>
              {bin ? 'Change' : 'Choose'}
            </AppText>
          }
          onPress={() => pickBin({ ...choice, selectedBinId: bin?.id })}
        />
      </ListCard>
      <FieldMessage error={error} />
    </View>
  )
}
