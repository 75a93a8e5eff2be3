import { useState } from 'react'

function createPlayer(source, configurePlayer) {
  const listeners = new Set()
  const player = {
    source,
    status: 'loading',
    play: jest.fn(),
    addListener(_eventName, listener) {
      listeners.add(listener)
      return { remove: () => listeners.delete(listener) }
    },
    emitStatus(status) {
      player.status = status
      for (const listener of [...listeners]) listener({ status })
    },
  }
  configurePlayer(player)
  return player
}

export const useVideoPlayer = jest.fn(function useVideoPlayer(source, configurePlayer) {
  return useState(() => createPlayer(source, configurePlayer))[0]
})

export const VideoView = 'VideoView'
