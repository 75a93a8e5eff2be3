import type { components } from '@/api/schema'

export type Schemas = components['schemas']

export type User = Schemas['User']
export type Permissions = Schemas['Permissions']
export type Role = Permissions['role']
export type Member = Schemas['Member']
export type Snapshot = Schemas['Snapshot']
export type Yard = Schemas['Yard']
export type LayoutElement = Schemas['LayoutElement']
export type ElementKind = LayoutElement['kind']
export type Bin = Schemas['Bin']
export type BinShape = Bin['shape']
export type LengthUnit = Bin['unit']
export type GrainType = Schemas['GrainType']
export type Tutorial = Schemas['Tutorial']
export type WeightUnit = 'lb' | 'kg'

/** Set on an entry that a pending mutation created or changed. */
type PendingFlag = { isPending?: boolean }

export type Truckload = Schemas['Truckload'] & PendingFlag
export type Direction = Truckload['direction']
export type Adjustment = Schemas['Adjustment'] & PendingFlag
export type LedgerEntry = Truckload | Adjustment

/** A snapshot with the pending mutations applied: what every screen shows. */
export type FarmState = Omit<Snapshot, 'recentEntries'> & { recentEntries: LedgerEntry[] }
