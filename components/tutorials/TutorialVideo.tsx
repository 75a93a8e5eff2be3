import { useEvent, useEventListener } from 'expo'
import { useVideoPlayer, VideoView } from 'expo-video'
import { useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { VideoSpinner } from './VideoSpinner'

type Props = { url: string; onStart: () => void; onError: () => void }

export function TutorialVideo({ url, onStart, onError }: Props): ReactNode {
  const player = useVideoPlayer(url, (newPlayer) => {
    // The videos are silent, so another app's audio keeps playing.
    newPlayer.audioMixingMode = 'mixWithOthers'
  })
  const { status } = useEvent(player, 'statusChange', { status: player.status })
  const [hasStarted, setHasStarted] = useState(false)

  useEventListener(player, 'statusChange', (event) => {
    if (event.status === 'error') onError()
    // `readyToPlay` recurs after each seek, which must not resume a paused video.
    if (event.status === 'readyToPlay' && !hasStarted) {
      setHasStarted(true)
      player.play()
      onStart()
    }
  })

  return (
    <>
      <VideoView
        player={player}
        contentFit="contain"
        fullscreenOptions={{ enable: true }}
        allowsVideoFrameAnalysis={false}
        // A SurfaceView does not follow the stack's transition on Android.
        surfaceType="textureView"
        style={styles.video}
      />
      {(!hasStarted || status === 'loading') && <VideoSpinner />}
    </>
  )
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
})
