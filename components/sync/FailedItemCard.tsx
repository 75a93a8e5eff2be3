import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText } from '@/components/ui/AppText'
import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { Spacing } from '@/constants/layout'
import { canEdit } from '@/domain/permissions'
import type { FailedItem } from '@/domain/queue'
import { useCachedFarm } from '@/hooks/useCachedFarms'
import { useFailedMutationEditor } from '@/hooks/useFailedMutationEditor'
import { useNow } from '@/hooks/useNow'
import { discardFailedMutation, retryFailedMutation } from '@/store/changes'
import { confirmAction } from '@/store/useDialogStore'
import { describeRejection } from '@/utils/describeError'
import { describeFailure, describeMutation } from '@/utils/describeMutation'
import { formatDayAndTime } from '@/utils/formatDate'
import { formatCount, joinDetails } from '@/utils/formatText'
import { showErrorToast } from '@/utils/toast'

export function FailedItemCard({ item }: { item: FailedItem }): ReactNode {
  const { mutation, rejection, dependents } = item
  const state = useCachedFarm(mutation.farmId)
  const now = useNow()
  const editMutation = useFailedMutationEditor(mutation)
  const summary = describeMutation(mutation, state?.bins ?? [])
  const cause = describeRejection(rejection)
  const isAlreadySaved = rejection.reason === 'duplicateId'

  async function discardMutation(): Promise<void> {
    const isConfirmed =
      isAlreadySaved ||
      (await confirmAction({
        title: 'Discard this for good?',
        message: `“${summary}” will not be saved.`,
        confirmLabel: 'Discard it',
        isDestructive: true,
      }))
    if (isConfirmed) await discardFailedMutation(mutation).catch(showErrorToast)
  }

  return (
    <Notice
      tone={isAlreadySaved ? 'info' : 'danger'}
      icon={TriangleAlert}
      title={describeFailure(mutation, rejection)}
      message={joinDetails([state?.farm.name, formatDayAndTime(mutation.createdAt, now)])}
    >
      <View>
        <AppText variant="row">{summary}</AppText>
        <AppText variant="caption">{joinDetails([cause.title, cause.message])}</AppText>
        {dependents.length > 0 && (
          <AppText variant="caption">
            Held with it: {formatCount(dependents.length, 'later change')}.
          </AppText>
        )}
      </View>
      <View style={styles.actions}>
        {editMutation && state && canEdit(state.permissions) && !isAlreadySaved && (
          <Button label="Edit" isCompact style={styles.action} onPress={editMutation} />
        )}
        {!isAlreadySaved && (
          <Button
            label="Retry"
            variant="secondary"
            isCompact
            style={styles.action}
            onPress={() => retryFailedMutation(mutation).catch(showErrorToast)}
          />
        )}
        <Button
          label={isAlreadySaved ? 'Dismiss' : 'Discard'}
          variant={isAlreadySaved ? 'secondary' : 'secondaryDanger'}
          isCompact
          style={styles.action}
          onPress={discardMutation}
        />
      </View>
    </Notice>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.sm },
  action: { flexGrow: 1 },
})
