import type { Schemas } from '@/domain/types'

import { apiClient } from './client'

export type Invitation = Schemas['Invitation']
export type AssignableRole = Schemas['MemberUpdate']['role']

export async function updateMemberRole(
  farmId: string,
  userId: string,
  role: AssignableRole,
): Promise<void> {
  await apiClient.patch(`/farms/${farmId}/members/${userId}`, { role })
}

export async function deleteMember(farmId: string, userId: string): Promise<void> {
  await apiClient.delete(`/farms/${farmId}/members/${userId}`)
}

export async function createInvitation(body: Schemas['InvitationCreate']): Promise<void> {
  await apiClient.post('/invitations', body)
}

export async function revokeInvitation(invitationId: string): Promise<void> {
  await apiClient.delete(`/invitations/${invitationId}`)
}

export async function fetchFarmInvitations(farmId: string): Promise<Invitation[]> {
  const response = await apiClient.get<Invitation[]>(`/farms/${farmId}/invitations`)
  return response.data
}

export async function fetchReceivedInvitations(): Promise<Invitation[]> {
  const response = await apiClient.get<Invitation[]>('/invitations')
  return response.data
}

export async function fetchInvitation(invitationId: string): Promise<Invitation> {
  const response = await apiClient.get<Invitation>(`/invitations/${invitationId}`)
  return response.data
}

export async function answerInvitation(
  invitationId: string,
  answer: 'accept' | 'decline',
): Promise<void> {
  await apiClient.post(`/invitations/${invitationId}/${answer}`)
}
