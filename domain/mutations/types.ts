import type { AdjustmentCreate } from '../stock'
import type { Schemas, Truckload } from '../types'

/** One edit of a farm, as plain data. `body` is the request body. Stored in the queue. */
export type Change =
  | { type: 'updateFarm'; body: Schemas['FarmUpdate'] }
  | { type: 'createYard'; body: Required<Schemas['YardCreate']> }
  | { type: 'updateYard'; yardId: string; body: Schemas['YardUpdate'] }
  | { type: 'deleteYard'; yardId: string; name: string }
  | { type: 'createElement'; elementId: string; body: Required<Schemas['LayoutElementPut']> }
  | { type: 'updateElement'; elementId: string; body: Schemas['LayoutElementUpdate'] }
  // `keepsBin` protects a bin that another member has set up on the element since.
  | { type: 'deleteElement'; elementId: string; name: string; keepsBin?: boolean }
  | { type: 'createBin'; yardId: string; body: Required<Schemas['BinCreate']> }
  | { type: 'updateBin'; binId: string; body: Schemas['BinUpdate'] }
  | { type: 'createGrainType'; body: Required<Schemas['GrainTypeCreate']> }
  | { type: 'updateGrainType'; grainTypeId: string; body: Schemas['GrainTypeUpdate'] }
  | { type: 'deleteGrainType'; grainTypeId: string }
  | { type: 'createAdjustment'; binId: string; body: AdjustmentCreate }
  | { type: 'createLoad'; binId: string; body: Schemas['TruckloadCreate'] }
  | {
      type: 'createTransfer'
      binId: string
      body: Schemas['TransferCreate'] & { destinationLoadId: string }
    }
  // These two carry the load, which can be older than the snapshot's recent entries.
  | { type: 'voidLoad'; load: Truckload; body: Schemas['TruckloadVoid'] }
  | { type: 'correctLoad'; load: Truckload; body: Schemas['TruckloadCorrection'] }

export type Mutation = Change & {
  /** The idempotency key. */
  id: string
  farmId: string
  createdAt: string
  userId: string
  userName: string | null
}

export type ChangeOf<Type extends Change['type']> = Extract<Change, { type: Type }>
export type MutationOf<Type extends Change['type']> = Extract<Mutation, { type: Type }>
