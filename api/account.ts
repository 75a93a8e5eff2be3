import type { Schemas, User } from '@/domain/types'

import { apiClient } from './client'

export async function requestSignInCode(email: string): Promise<void> {
  await apiClient.post('/auth/request', { email })
}

export async function verifySignInCode(email: string, code: string): Promise<Schemas['Session']> {
  const response = await apiClient.post<Schemas['Session']>('/auth/verify', { email, code })
  return response.data
}

export async function revokeToken(): Promise<void> {
  await apiClient.post('/auth/sign-out')
}

export async function fetchUser(signal: AbortSignal): Promise<User> {
  const response = await apiClient.get<User>('/me', { signal })
  return response.data
}

export async function updateDisplayName(displayName: string): Promise<User> {
  const response = await apiClient.patch<User>('/me', { displayName })
  return response.data
}

export async function deleteUser(): Promise<void> {
  await apiClient.delete('/me')
}
