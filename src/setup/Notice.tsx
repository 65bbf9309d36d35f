import Hospital from 'lucide-react-native/icons/hospital';
import Mic from 'lucide-react-native/icons/mic';
import Share2 from 'lucide-react-native/icons/share-2';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { useWords } from '@/i18n/use-words';
import { PointList } from '@/ui/PointList';

/** The responsibility notice. */
export function Notice(): ReactNode {
  const { notice } = useWords().setup;
  return (
    <PointList
      points={[
        { icon: Hospital, ...notice.rules },
        { icon: Smartphone, ...notice.device },
        { icon: Share2, ...notice.sharing },
        { icon: Mic, ...notice.keyboard },
        { icon: Stethoscope, ...notice.advice },
      ]}
    />
  );
}
