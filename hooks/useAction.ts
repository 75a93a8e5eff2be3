import { useRef, useState } from 'react'

import { reportUnexpectedError } from '@/utils/reportError'

export type Action<Arguments extends unknown[]> = {
  run: (...args: Arguments) => Promise<void>
  isRunning: boolean
  error: unknown
}

type Options = { onError?: (error: unknown) => void }

/** Tracks an async action. Calls made while it runs are ignored, so a double tap acts once. */
export function useAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
  { onError }: Options = {},
): Action<Arguments> {
  const isLocked = useRef(false)
  const [isRunning, setIsRunning] = useState(false)
  const [error, setError] = useState<unknown>(null)

  async function runAction(...args: Arguments): Promise<void> {
    if (isLocked.current) return
    isLocked.current = true
    setIsRunning(true)
    setError(null)
    await action(...args).catch((actionError: unknown) => {
      reportUnexpectedError(actionError)
      setError(actionError)
      onError?.(actionError)
    })
    isLocked.current = false
    setIsRunning(false)
  }

  return { run: runAction, isRunning, error }
}
