import type { Schemas } from '@/domain/types'

import { apiClient } from './client'

type SubscriptionStatus = Schemas['SubscriptionStatus']

export async function verifyReceipt({
  platform,
  receipt,
}: Schemas['SubscriptionVerify']): Promise<SubscriptionStatus> {
  const body = { platform, receipt }
  const response = await apiClient.post<SubscriptionStatus>('/subscription/verify', body)
  return response.data
}
