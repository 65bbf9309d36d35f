import FlagIcon from 'lucide-react-native/icons/flag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Flag } from '@/tables/patient-fields';
import type { Glyph } from '@/ui/Icon';
import type { Tint } from '@/ui/Tag';

export const FLAG_LOOKS: Record<Flag, { tint: Tint; icon: Glyph }> = {
  unstable: { tint: 'danger', icon: TriangleAlert },
  followFlag: { tint: 'warn', icon: FlagIcon },
};
