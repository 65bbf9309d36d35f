import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { Tag } from '@/ui/Tag';
import type { Lookalike } from './lookalikes';

export function LookalikeTags({ kinds }: { kinds: readonly Lookalike[] }): ReactNode {
  const { lookalikes } = useWords().patients;
  return kinds.map((kind) => <Tag key={kind} icon={Users} label={lookalikes[kind]} />);
}
