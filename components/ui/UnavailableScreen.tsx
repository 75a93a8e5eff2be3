import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import { Button } from './Button'
import { EmptyState } from './EmptyState'
import { Screen } from './Screen'
import { ScreenContent } from './ScreenContent'
import { ScreenHeader } from './ScreenHeader'

type Props = { title: string; message: string; action?: ReactNode }

/** Replaces a screen whose subject was deleted or is closed to this user. */
export function UnavailableScreen({ title, message, action }: Props): ReactNode {
  const navigation = useNavigation()

  return (
    <Screen>
      <ScreenHeader title="Not available" />
      <ScreenContent>
        <EmptyState title={title} message={message}>
          {action ?? <Button label="Go back" onPress={() => navigation.goBack()} />}
        </EmptyState>
      </ScreenContent>
    </Screen>
  )
}
