import type { ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import { Screen } from '@/components/ui/Screen'
import { ScreenContent } from '@/components/ui/ScreenContent'
import { ScreenFooter } from '@/components/ui/ScreenFooter'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import type { Rejection } from '@/domain/rejection'
import type { FormSubmission } from '@/hooks/useFormSave'
import { describeRejection } from '@/utils/describeError'

import { FooterSummary } from './FooterSummary'

type Props = {
  title: string
  subtitle?: string
  saveLabel: string
  submission: FormSubmission
  /** A rule that blocks the save. The form explains it; the footer repeats its title. */
  rejection?: Rejection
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
  rejection,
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
        {rejection ? (
          <FooterSummary text={describeRejection(rejection).title} isError />
        ) : (
          footerNote
        )}
        <Button
          label={saveLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isDisabled={isSaveDisabled || rejection !== undefined}
          isBusy={submission.isSaving}
          onPress={submission.submitForm}
        />
      </ScreenFooter>
    </Screen>
  )
}
