import { zodResolver } from '@hookform/resolvers/zod'
import ArrowRight from 'lucide-react-native/icons/arrow-right'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { z } from 'zod'

import { requestSignInCode } from '@/api/account'
import type { ScreenProps } from '@/app/navigation/routes'
import { AuthHeading } from '@/components/auth/AuthHeading'
import { BrandHero } from '@/components/auth/BrandHero'
import { SignInNotices } from '@/components/auth/SignInNotices'
import { EmailField } from '@/components/form/EmailField'
import { emailSchema } from '@/components/form/fieldSchemas'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { ErrorNotice } from '@/components/ui/ErrorNotice'
import { Screen } from '@/components/ui/Screen'
import { ScreenContent } from '@/components/ui/ScreenContent'
import { useAction } from '@/hooks/useAction'

const schema = z.object({ email: emailSchema })

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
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
        <SignInNotices />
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
