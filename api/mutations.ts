import type { Method } from 'axios'

import type { Mutation } from '@/domain/mutations/types'
import { ConnectionError } from '@/utils/errors'

import { apiClient } from './client'

function getEndpoint(mutation: Mutation): [method: Method, url: string] {
  const farmUrl = `/farms/${mutation.farmId}`
  switch (mutation.type) {
    case 'updateFarm':
      return ['PATCH', farmUrl]
    case 'createYard':
      return ['POST', `${farmUrl}/yards`]
    case 'updateYard':
      return ['PATCH', `/yards/${mutation.yardId}`]
    case 'deleteYard':
      return ['DELETE', `/yards/${mutation.yardId}`]
    case 'createElement':
      return ['PUT', `/layout-elements/${mutation.elementId}`]
    case 'updateElement':
      return ['PATCH', `/layout-elements/${mutation.elementId}`]
    case 'deleteElement': {
      const query = mutation.keepsBin ? '?keepsBin=true' : ''
      return ['DELETE', `/layout-elements/${mutation.elementId}${query}`]
    }
    case 'createBin':
      return ['POST', `/yards/${mutation.yardId}/bins`]
    case 'updateBin':
      return ['PATCH', `/bins/${mutation.binId}`]
    case 'createGrainType':
      return ['POST', `${farmUrl}/grain-types`]
    case 'updateGrainType':
      return ['PATCH', `${farmUrl}/grain-types/${mutation.grainTypeId}`]
    case 'deleteGrainType':
      return ['DELETE', `${farmUrl}/grain-types/${mutation.grainTypeId}`]
    case 'createAdjustment':
      return ['POST', `/bins/${mutation.binId}/adjustments`]
    case 'createLoad':
      return ['POST', `/bins/${mutation.binId}/truckloads`]
    case 'createTransfer':
      return ['POST', `/bins/${mutation.binId}/transfers`]
    case 'voidLoad':
      return ['POST', `/truckloads/${mutation.load.id}/void`]
    case 'correctLoad':
      return ['POST', `/truckloads/${mutation.load.id}/correct`]
  }
}

/** Returns the farm revision at which the server saved the mutation. */
export async function sendMutation(mutation: Mutation, signal: AbortSignal): Promise<number> {
  const [method, url] = getEndpoint(mutation)
  const response = await apiClient.request({
    method,
    url,
    signal,
    headers: { 'Idempotency-Key': mutation.id },
    data: 'body' in mutation ? mutation.body : undefined,
  })
  const revision = Number(response.headers['farm-revision'])
  if (!Number.isInteger(revision)) throw new ConnectionError('The response has no Farm-Revision')
  return revision
}
