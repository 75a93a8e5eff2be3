import { useEffect, useState } from 'react'

const TICK_INTERVAL_MS = 30_000

/** The time as state, so that "Today" and expiry dates stay true on a screen left open. */
export function useNow(tickIntervalMs = TICK_INTERVAL_MS): Date {
  const [now, setNow] = useState(() => new Date())

  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), tickIntervalMs)
    return () => clearInterval(timer)
  }, [tickIntervalMs])

  return now
}
