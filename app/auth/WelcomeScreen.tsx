import { zodResolver } from '@hookform/resolvers/zod'
import ArrowRight from 'lucide-react-native/icons/arrow-right'
import type { ReactNode } from 'react'
import { useForm } from 'react-hook-form'
import { z } from 'zod'

import { updateDisplayName } from '@/api/account'
import { AuthHeading } from '@/components/auth/AuthHeading'
import { BrandHero } from '@/components/auth/BrandHero'
import { nameSchema } from '@/components/form/fieldSchemas'
import { TextField } from '@/components/form/TextField'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { ErrorNotice } from '@/components/ui/ErrorNotice'
import { Screen } from '@/components/ui/Screen'
import { ScreenContent } from '@/components/ui/ScreenContent'
import { useAction } from '@/hooks/useAction'
import { updateUser } from '@/store/useSessionStore'

const schema = z.object({ displayName: nameSchema })

/** Asks a new user for their display name. */
export function WelcomeScreen(): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { displayName: '' },
  })
  const saveName = useAction(async ({ displayName }: z.output<typeof schema>) =>
    updateUser(await updateDisplayName(displayName)),
  )
  const submitForm = handleSubmit(saveName.run)

  return (
    <Screen>
      <ScreenContent>
        <BrandHero />
        <AuthHeading
          overline="One last step"
          title="What's your name?"
          message="Your crew sees it beside the loads you log."
        />
        <ErrorNotice error={saveName.error} />
        <Card>
          <TextField
            control={control}
            name="displayName"
            label="Your name"
            autoComplete="name"
            autoCapitalize="words"
            autoFocus
            onSubmitEditing={submitForm}
          />
          <Button
            label="Continue"
            trailingIcon={ArrowRight}
            isBusy={saveName.isRunning}
            onPress={submitForm}
          />
        </Card>
      </ScreenContent>
    </Screen>
  )
}
