import { useIsFocused } from '@react-navigation/native'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { fetchFarmInvitations, fetchReceivedInvitations, type Invitation } from '@/api/members'
import { queryClient } from '@/store/queryClient'

const QUERY_KEY = 'invitationLists'
const POLL_INTERVAL_MS = 30_000

type InvitationList = UseQueryResult<Invitation[]>

function useInvitationList(listId: string, queryFn: () => Promise<Invitation[]>): InvitationList {
  const refetchInterval = useIsFocused() && POLL_INTERVAL_MS
  return useQuery({ queryKey: [QUERY_KEY, listId], queryFn, refetchInterval })
}

export function useReceivedInvitations(): InvitationList {
  return useInvitationList('received', fetchReceivedInvitations)
}

export function useFarmInvitations(farmId: string): InvitationList {
  return useInvitationList(farmId, () => fetchFarmInvitations(farmId))
}

export function refreshInvitationLists(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [QUERY_KEY] })
}
