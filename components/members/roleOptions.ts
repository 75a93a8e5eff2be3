import Eye from 'lucide-react-native/icons/eye'
import Pencil from 'lucide-react-native/icons/pencil'

import type { AssignableRole } from '@/api/members'
import type { Segment } from '@/components/ui/SegmentedControl'

export const ROLE_OPTIONS: readonly Segment<AssignableRole>[] = [
  { value: 'editor', label: 'Editor', icon: Pencil },
  { value: 'viewer', label: 'Viewer', icon: Eye },
]
