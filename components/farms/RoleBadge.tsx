import type { ReactNode } from 'react'

import { Badge } from '@/components/ui/Badge'
import type { Tone } from '@/constants/colors'
import type { Role } from '@/domain/types'
import { capitalizeFirst } from '@/utils/formatText'

const ROLE_TONES: Record<Role, Tone> = { owner: 'success', editor: 'info', viewer: 'neutral' }

export function RoleBadge({ role }: { role: Role }): ReactNode {
  return <Badge label={capitalizeFirst(role)} tone={ROLE_TONES[role]} />
}
