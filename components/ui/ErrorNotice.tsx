import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'

import { describeError } from '@/utils/describeError'

import { Button } from './Button'
import { Notice } from './Notice'

type Props = { error: unknown; onRetry?: () => void }

/** Renders nothing while `error` is null. */
export function ErrorNotice({ error, onRetry }: Props): ReactNode {
  if (!error) return null

  return (
    <Notice tone="danger" icon={TriangleAlert} {...describeError(error)}>
      {onRetry && <Button label="Retry" variant="secondary" isCompact onPress={onRetry} />}
    </Notice>
  )
}
