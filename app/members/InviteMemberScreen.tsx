import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactNode } from 'react'
import { useController, useForm } from 'react-hook-form'
import { z } from 'zod'

import { createInvitation } from '@/api/members'
import { EmailField } from '@/components/form/EmailField'
import { emailSchema } from '@/components/form/fieldSchemas'
import { FormScreen } from '@/components/form/FormScreen'
import { ROLE_DESCRIPTIONS } from '@/components/members/memberText'
import { ROLE_OPTIONS } from '@/components/members/roleOptions'
import { AppText } from '@/components/ui/AppText'
import { Card } from '@/components/ui/Card'
import { SectionHeader } from '@/components/ui/SectionHeader'
import { SegmentedControl } from '@/components/ui/SegmentedControl'
import { hasReason, type RejectionReason } from '@/domain/rejection'
import { useFarm } from '@/hooks/useFarm'
import { useFormSave } from '@/hooks/useFormSave'
import { refreshInvitationLists } from '@/hooks/useInvitationLists'
import { describeError } from '@/utils/describeError'
import { showToast } from '@/utils/toast'

const EMAIL_REASONS: RejectionReason[] = [
  'alreadyInvited',
  'alreadyMember',
  'selfInvitation',
  'invalidField',
]

const schema = z.object({ email: emailSchema, role: z.enum(['editor', 'viewer']) })

export function InviteMemberScreen(): ReactNode {
  const { farm } = useFarm()
  const form = useForm<z.output<typeof schema>>({
    resolver: zodResolver(schema),
    defaultValues: { email: '', role: 'editor' },
  })
  const { field: roleField } = useController({ control: form.control, name: 'role' })

  async function sendInvitation({ email, role }: z.output<typeof schema>): Promise<void> {
    await createInvitation({ farmId: farm.id, email, role }).catch((error: unknown) => {
      const isEmailError = EMAIL_REASONS.some((reason) => hasReason(error, reason))
      if (isEmailError) form.setError('email', { message: describeError(error).title })
      throw error
    })
    void refreshInvitationLists()
    showToast('success', 'Invitation sent')
  }

  const submission = useFormSave(form, sendInvitation)

  return (
    <FormScreen
      title="Invite someone"
      subtitle={farm.name}
      saveLabel="Send invitation"
      submission={submission}
    >
      <Card>
        <EmailField
          control={form.control}
          name="email"
          label="Their email address"
          hint="They sign in with this address. The invitation lasts 7 days."
          autoComplete="off"
          autoFocus
          returnKeyType="done"
        />
      </Card>
      <SectionHeader title="Role" />
      <Card>
        <SegmentedControl
          label="Role"
          segments={ROLE_OPTIONS}
          value={roleField.value}
          onChange={roleField.onChange}
        />
        <AppText variant="paragraph">{ROLE_DESCRIPTIONS[roleField.value]}</AppText>
      </Card>
    </FormScreen>
  )
}
