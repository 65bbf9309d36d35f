import type { ReactNode } from 'react';
import { SearchScreen } from '@/search/SearchScreen';
import { goBack } from '@/ui/navigation';

export default function FindRoute(): ReactNode {
  return <SearchScreen onBack={goBack} />;
}
