import type { ChangeOf } from '@/domain/mutations/types'
import { previewChanges, submitChanges } from '@/store/changes'
import { confirmAction } from '@/store/useDialogStore'
import { describeRejection } from '@/utils/describeError'
import { showErrorToast } from '@/utils/toast'

import { useAction } from '../useAction'
import { useFarm } from '../useFarm'

type Deletion = {
  change: ChangeOf<'deleteElement' | 'deleteYard'>
  message: string
  /** Offered when grain blocks the deletion. */
  remedy: { label: string; onSelect: () => void }
  onDeleted?: () => void
}

/** Deletes an element or a yard after a confirmation, or says how to empty it first. */
export function useDeletion(): (deletion: Deletion) => void {
  const state = useFarm()

  async function requestDeletion({ change, message, remedy, onDeleted }: Deletion): Promise<void> {
    const { rejection } = previewChanges(state, [change])
    if (rejection) {
      const labels = { confirmLabel: remedy.label, cancelLabel: 'Not now' }
      if (await confirmAction({ ...describeRejection(rejection), ...labels })) remedy.onSelect()
      return
    }

    const confirmation = { title: `Delete ${change.name}?`, message, confirmLabel: 'Yes, delete' }
    if (!(await confirmAction({ ...confirmation, isDestructive: true }))) return
    await submitChanges(state.farm.id, [change])
    onDeleted?.()
  }

  return useAction(requestDeletion, { onError: showErrorToast }).run
}
