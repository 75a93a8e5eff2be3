import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { InclusionAnswers } from '@/components/truckloads/blocks/InclusionAnswers'
import { Button } from '@/components/ui/Button'
import { Spacing } from '@/constants/layout'
import { canRetry, isFinalFailure } from '@/domain/failedMutations'
import { addInclusionAnswer, isLoadChange } from '@/domain/inclusion'
import type { FailedItem } from '@/domain/queue'
import { useAction } from '@/hooks/useAction'
import { useCachedFarm } from '@/hooks/useCachedFarms'
import { useFailedMutationEditor } from '@/hooks/useFailedMutationEditor'
import { discardFailedMutation, retryFailedMutations, submitChanges } from '@/store/changes'
import { confirmAction } from '@/store/useDialogStore'
import { showErrorToast } from '@/utils/toast'

export function FailedItemActions({
  item,
  summary,
}: {
  item: FailedItem
  summary: string
}): ReactNode {
  const { mutation, rejection, dependents } = item
  const bins = useCachedFarm(mutation.farmId)?.bins ?? []
  const editMutation = useFailedMutationEditor(item)
  // One at a time, so a double tap on an answer queues the load once.
  const action = useAction((operation: () => Promise<void>) => operation(), {
    onError: showErrorToast,
  })
  const isFinal = isFinalFailure(item)
  const needsAnswer = rejection.reason === 'predatesAdjustment'

  async function discardMutation(): Promise<void> {
    const heldNote = 'The changes held with it go too, but its loads and moves stay in this list.'
    const isConfirmed =
      isFinal ||
      (await confirmAction({
        title: 'Discard this for good?',
        message: `“${summary}” will not be saved. ${dependents.length > 0 ? heldNote : ''}`,
        confirmLabel: 'Discard it',
        isDestructive: true,
      }))
    if (isConfirmed) await discardFailedMutation(mutation)
  }

  async function answerIncluded(isIncluded: boolean): Promise<void> {
    if (!isLoadChange(mutation)) return
    const change = addInclusionAnswer(mutation, isIncluded, bins)
    await submitChanges(mutation.farmId, [change], mutation.id)
  }

  if (isFinal) {
    return (
      <Button
        label="Dismiss"
        variant="secondary"
        isCompact
        onPress={() => action.run(discardMutation)}
      />
    )
  }

  const buttonProps = { isCompact: true, style: styles.button }

  return (
    <>
      {needsAnswer && (
        <InclusionAnswers onAnswer={(isIncluded) => action.run(() => answerIncluded(isIncluded))} />
      )}
      <View style={styles.row}>
        {editMutation && (
          <Button
            {...buttonProps}
            label="Edit"
            variant={needsAnswer ? 'secondary' : 'primary'}
            onPress={editMutation}
          />
        )}
        {canRetry(item) && (
          <Button
            {...buttonProps}
            label="Retry"
            variant="secondary"
            onPress={() => action.run(() => retryFailedMutations([mutation]))}
          />
        )}
        <Button
          {...buttonProps}
          label="Discard"
          variant="secondaryDanger"
          onPress={() => action.run(discardMutation)}
        />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.sm },
  button: { flexGrow: 1 },
})
