import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { InclusionAnswers } from '@/components/truckloads/blocks/InclusionAnswers'
import { Button } from '@/components/ui/Button'
import { Spacing } from '@/constants/layout'
import type { ChangeOf } from '@/domain/mutations/types'
import type { FailedItem } from '@/domain/queue'
import type { RejectionReason } from '@/domain/rejection'
import { useAction } from '@/hooks/useAction'
import { useFailedMutationEditor } from '@/hooks/useFailedMutationEditor'
import { discardFailedMutation, retryFailedMutation, submitChanges } from '@/store/changes'
import { confirmAction } from '@/store/useDialogStore'
import { showErrorToast } from '@/utils/toast'

/** The farm already has, or has overtaken, what these mutations would save. */
const FINAL_REASONS: RejectionReason[] = ['duplicateId', 'duplicateName', 'loadVoided']

function addInclusionAnswer<Load extends ChangeOf<'createLoad' | 'createTransfer'>>(
  change: Load,
  isIncludedInAdjustment: boolean,
): Load {
  return { ...change, body: { ...change.body, isIncludedInAdjustment } }
}

export function FailedItemActions({
  item,
  summary,
}: {
  item: FailedItem
  summary: string
}): ReactNode {
  const { mutation, rejection, dependents } = item
  const editMutation = useFailedMutationEditor(item)
  // One at a time, so a double tap on an answer queues the load once.
  const action = useAction((operation: () => Promise<void>) => operation(), {
    onError: showErrorToast,
  })
  const isFinal = FINAL_REASONS.includes(rejection.reason)
  const needsAnswer = rejection.reason === 'predatesAdjustment'
  // A retry sends the same body, which gets the same rejection in both cases.
  const canRetry = !needsAnswer && rejection.reason !== 'stockChanged'

  async function discardMutation(): Promise<void> {
    const heldNote = 'The changes held with it go too, but its loads stay here for you to edit.'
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
    if (mutation.type !== 'createLoad' && mutation.type !== 'createTransfer') return
    await submitChanges(mutation.farmId, [addInclusionAnswer(mutation, isIncluded)], mutation.id)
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
        {canRetry && (
          <Button
            {...buttonProps}
            label="Retry"
            variant="secondary"
            onPress={() => action.run(() => retryFailedMutation(mutation))}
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
