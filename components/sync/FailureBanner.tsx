import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import { AppText } from '@/components/ui/AppText'
import { ListCard } from '@/components/ui/ListCard'
import { ListRow } from '@/components/ui/ListRow'
import { Colors } from '@/constants/colors'
import type { FailedItem } from '@/domain/queue'
import { useCachedFarm } from '@/hooks/useCachedFarms'
import { describeFailure, describeMutation } from '@/utils/describeMutation'
import { joinDetails } from '@/utils/formatText'

type Props = { item: FailedItem; failedCount: number }

export function FailureBanner({ item: { mutation, rejection }, failedCount }: Props): ReactNode {
  const navigation = useNavigation()
  const bins = useCachedFarm(mutation.farmId)?.bins ?? []

  return (
    <ListCard tone="danger">
      <ListRow
        title={describeFailure(mutation, rejection)}
        titleColor={Colors.danger}
        subtitle={joinDetails([
          describeMutation(mutation, bins),
          failedCount > 1 && `${failedCount - 1} more failed`,
        ])}
        trailing={
          <AppText variant="control" color={Colors.primaryDark}>
            Fix
          </AppText>
        }
        onPress={() => navigation.navigate('SyncQueue')}
      />
    </ListCard>
  )
}
