import { zodResolver } from '@hookform/resolvers/zod'
import ArrowRight from 'lucide-react-native/icons/arrow-right'
import Clock from 'lucide-react-native/icons/clock'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { z } from 'zod'

import { requestSignInCode } from '@/api/account'
import type { ScreenProps } from '@/app/navigation/routes'
import { AuthHeading } from '@/components/auth/AuthHeading'
import { BrandHero } from '@/components/auth/BrandHero'
import { EmailField } from '@/components/form/EmailField'
import { emailSchema } from '@/components/form/fieldSchemas'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { ErrorNotice } from '@/components/ui/ErrorNotice'
import { Notice } from '@/components/ui/Notice'
import { Screen } from '@/components/ui/Screen'
import { ScreenContent } from '@/components/ui/ScreenContent'
import { useAction } from '@/hooks/useAction'
import { useSessionStore } from '@/store/useSessionStore'

const schema = z.object({ email: emailSchema })

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const hasExpired = useSessionStore((state) => state.hasExpired)
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '' },
  })
  const sendCode = useAction(async ({ email }: z.output<typeof schema>) => {
    await requestSignInCode(email)
    navigation.navigate('VerifyCode', { email })
  })
  const submitForm = handleSubmit(sendCode.run)

  return (
    <Screen>
      <ScreenContent>
        <BrandHero />
        <AuthHeading
          overline="Welcome"
          title="Sign in to your farm"
          message="We'll email you a 6-digit code. There's no password to remember."
        />
        {hasExpired && (
          <Notice
            tone="warning"
            icon={Clock}
            title="Your sign-in has expired"
            message="Unsent work is kept. It syncs when you sign in with the same email."
          />
        )}
        <ErrorNotice error={sendCode.error} />
        <Card>
          <EmailField
            control={control}
            name="email"
            label="Email address"
            autoComplete="email"
            onSubmitEditing={submitForm}
          />
          <Button
            label="Email me a code"
            trailingIcon={ArrowRight}
            isBusy={sendCode.isRunning}
            onPress={submitForm}
          />
        </Card>
      </ScreenContent>
    </Screen>
  )
}
