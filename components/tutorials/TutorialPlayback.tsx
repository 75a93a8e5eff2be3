import CloudOff from 'lucide-react-native/icons/cloud-off'
import VideoOff from 'lucide-react-native/icons/video-off'
import { useState, type ReactNode } from 'react'

import { resolveMediaUrl } from '@/api/tutorials'
import { Button } from '@/components/ui/Button'
import { EmptyState } from '@/components/ui/EmptyState'
import { IconTile } from '@/components/ui/IconTile'
import type { Tutorial } from '@/domain/types'
import { useAction } from '@/hooks/useAction'
import { useIsOffline } from '@/hooks/useSyncStatus'
import { refreshAll, syncAccount } from '@/store/sync/runner'

import { TutorialVideo } from './TutorialVideo'
import { VideoSpinner } from './VideoSpinner'

const OFFLINE_NOTICE = {
  title: 'Videos need a connection',
  message: 'Your bins and loads still work with no signal.',
  drawing: <IconTile icon={CloudOff} tone="neutral" />,
}

const FAILURE_NOTICE = {
  title: "This video couldn't be played",
  message: 'Try again in a moment.',
  drawing: <IconTile icon={VideoOff} tone="danger" />,
}

type Props = { tutorial: Tutorial | undefined; isFetchingList: boolean }

/** The video, or the reason that it cannot play. */
export function TutorialPlayback({ tutorial, isFetchingList }: Props): ReactNode {
  const isOffline = useIsOffline()
  const [playbackState, setPlaybackState] = useState<'loading' | 'started' | 'failed'>('loading')
  const retry = useAction(() => refreshAll().then(() => setPlaybackState('loading')))

  function handleError(): void {
    setPlaybackState('failed')
    // A player error does not identify a lost connection. A sync updates `isOffline`.
    void syncAccount()
  }

  // A started video plays on from its buffer when the connection drops.
  const canPlay = playbackState === 'started' || (playbackState === 'loading' && !isOffline)

  if (canPlay && tutorial) {
    return (
      <TutorialVideo
        url={resolveMediaUrl(tutorial.videoUrl)}
        key={tutorial.videoUrl}
        onStart={() => setPlaybackState('started')}
        onError={handleError}
      />
    )
  }

  if (canPlay && isFetchingList) return <VideoSpinner />

  return (
    <EmptyState {...(isOffline ? OFFLINE_NOTICE : FAILURE_NOTICE)}>
      <Button label="Retry" isBusy={retry.isRunning} onPress={retry.run} />
    </EmptyState>
  )
}
