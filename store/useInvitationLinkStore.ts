import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking'
import { create } from 'zustand'

// The id becomes part of a request path, so only a UUID's characters are accepted.
const INVITATION_URL_PATTERN = /\/invitations\/([0-9a-f-]{36})\/?(?:[?#]|$)/i

/** Holds a link's invitation until a signed-in user's navigator opens it. */
export const useInvitationLinkStore = create<{ invitationId: string | null }>(() => ({
  invitationId: null,
}))

function storeInvitationLink(url: string | null): void {
  const invitationId = url?.match(INVITATION_URL_PATTERN)?.[1]
  if (!invitationId) return
  useInvitationLinkStore.setState({ invitationId })
  // Otherwise a remount of the app would read the same link again.
  clearInitialURL()
}

/** Reads the link that launched the app, and each later one. Returns the unsubscriber. */
export function subscribeInvitationLinks(): () => void {
  storeInvitationLink(getLinkingURL())
  const subscription = addEventListener('url', ({ url }) => storeInvitationLink(url))
  return () => subscription.remove()
}
