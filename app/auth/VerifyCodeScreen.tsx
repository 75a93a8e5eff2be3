import { useState, type ReactNode } from 'react'

import type { ScreenProps } from '@/app/navigation/routes'
import { AuthHeading } from '@/components/auth/AuthHeading'
import { CODE_LENGTH, CodeInput } from '@/components/auth/CodeInput'
import { ResendCodeButton } from '@/components/auth/ResendCodeButton'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { ErrorNotice } from '@/components/ui/ErrorNotice'
import { Screen } from '@/components/ui/Screen'
import { ScreenContent } from '@/components/ui/ScreenContent'
import { ScreenHeader } from '@/components/ui/ScreenHeader'
import { useAction } from '@/hooks/useAction'
import { useServices } from '@/hooks/useServices'
import { signIn } from '@/store/session'

export function VerifyCodeScreen({ route }: ScreenProps<'VerifyCode'>): ReactNode {
  const { email } = route.params
  const { tokenStorage } = useServices()
  const [code, setCode] = useState('')
  const verification = useAction((fullCode: string) => signIn(email, fullCode, tokenStorage))

  function changeCode(newCode: string): void {
    setCode(newCode)
    if (newCode.length === CODE_LENGTH && newCode !== code) void verification.run(newCode)
  }

  return (
    <Screen>
      <ScreenHeader title="Sign in" />
      <ScreenContent>
        <AuthHeading
          overline="Check your email"
          title="Enter your code"
          message={`We sent it to ${email}. It works for 10 minutes.`}
        />
        <ErrorNotice error={verification.error} />
        <Card>
          <CodeInput code={code} isInvalid={verification.error !== null} onChange={changeCode} />
          <Button
            label="Sign in"
            isDisabled={code.length < CODE_LENGTH}
            isBusy={verification.isRunning}
            onPress={() => verification.run(code)}
          />
          <ResendCodeButton email={email} onSent={() => setCode('')} />
        </Card>
      </ScreenContent>
    </Screen>
  )
}
