import { useEffect, useState, type ReactNode } from 'react'

import { requestSignInCode } from '@/api/account'
import { TextButton } from '@/components/ui/TextButton'
import { useAction } from '@/hooks/useAction'
import { showErrorToast, showToast } from '@/utils/toast'

// Each new code replaces the last, so repeated taps would outrun the emails.
const COOLDOWN_SECONDS = 30

export function ResendCodeButton({
  email,
  onSent,
}: {
  email: string
  onSent: () => void
}): ReactNode {
  const [remainingSeconds, setRemainingSeconds] = useState(0)
  const resend = useAction(
    async () => {
      await requestSignInCode(email)
      setRemainingSeconds(COOLDOWN_SECONDS)
      showToast('success', 'New code sent')
      onSent()
    },
    { onError: showErrorToast },
  )

  useEffect(() => {
    if (remainingSeconds === 0) return
    const timer = setTimeout(() => setRemainingSeconds(remainingSeconds - 1), 1000)
    return () => clearTimeout(timer)
  }, [remainingSeconds])

  return (
    <TextButton
      label={remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'}
      align="center"
      isDisabled={remainingSeconds > 0 || resend.isRunning}
      onPress={resend.run}
    />
  )
}
