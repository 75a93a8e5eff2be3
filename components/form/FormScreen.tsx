import type { ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import { Screen } from '@/components/ui/Screen'
import { ScreenContent } from '@/components/ui/ScreenContent'
import { ScreenFooter } from '@/components/ui/ScreenFooter'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import type { FormSubmission } from '@/hooks/useFormSave'

type Props = {
  title: string
  subtitle?: string
  saveLabel: string
  submission: FormSubmission
  isSaveDisabled?: boolean
  isDestructive?: boolean
  /** Shown above Save, where the keyboard never covers it. */
  footerNote?: ReactNode
  children: ReactNode
}

export function FormScreen({
  title,
  subtitle,
  saveLabel,
  submission,
  isSaveDisabled,
  isDestructive = false,
  footerNote,
  children,
}: Props): ReactNode {
  return (
    <Screen>
      <ScreenHeader title={title} subtitle={subtitle} />
      <ScreenContent>{children}</ScreenContent>
      <ScreenFooter>
        {footerNote}
        <Button
          label={saveLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isDisabled={isSaveDisabled}
          isBusy={submission.isSaving}
          onPress={submission.submitForm}
        />
      </ScreenFooter>
    </Screen>
  )
}
