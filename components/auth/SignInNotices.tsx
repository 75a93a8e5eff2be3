import Clock from 'lucide-react-native/icons/clock'
import MailOpen from 'lucide-react-native/icons/mail-open'
import type { ReactNode } from 'react'

import { Notice } from '@/components/ui/Notice'
import { useInvitationLinkStore } from '@/store/useInvitationLinkStore'
import { useSessionStore } from '@/store/useSessionStore'

/** Says why the user has to sign in, when they did not come to do so. */
export function SignInNotices(): ReactNode {
  const hasExpired = useSessionStore((state) => state.hasExpired)
  const hasInvitation = useInvitationLinkStore((state) => state.invitationId !== null)

  return (
    <>
      {hasExpired && (
        <Notice
          tone="warning"
          icon={Clock}
          title="Your sign-in has expired"
          message="Unsent work is kept. It syncs when you sign in with the same email."
        />
      )}
      {hasInvitation && (
        <Notice
          tone="success"
          icon={MailOpen}
          title="An invitation is waiting"
          message="Use the email address that it was sent to."
        />
      )}
    </>
  )
}
