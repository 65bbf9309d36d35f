import CloudOff from 'lucide-react-native/icons/cloud-off';
import Heart from 'lucide-react-native/icons/heart';
import Info from 'lucide-react-native/icons/info';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import type { Settings } from '@/db/schema';
import { useWords } from '@/i18n/use-words';
import { usePorts } from '@/ports/use-ports';
import { Notice } from '@/setup/Notice';
import { Row, RowGroup } from '@/ui/lists/Rows';
import { openSheet } from '@/ui/overlays/sheet';
import { PointList } from '@/ui/PointList';

export function AboutRows({ settings }: { settings: Settings }): ReactNode {
  const words = useWords();
  const { about, notice, groups } = words.settings;
  const version = about.version(usePorts().device.appVersion);
  const accepted = notice.accepted(words.dates.date(new Date(settings.noticeAcceptedAt)));
  const facts = [
    { icon: WifiOff, ...about.offline },
    { icon: ShieldCheck, ...about.encrypted },
    { icon: CloudOff, ...about.noCloud },
    { icon: Heart, ...about.credits },
  ];
  return (
    <RowGroup title={groups.about}>
      <Row
        icon={ScrollText}
        label={notice.label}
        detail={accepted}
        onPress={() => openSheet({ title: notice.label, subtitle: accepted, render: () => <Notice /> })}
      />
      <Row
        icon={Info}
        label={about.label}
        detail={version}
        onPress={() => openSheet({ title: about.label, subtitle: version, render: () => <PointList points={facts} /> })}
      />
    </RowGroup>
  );
}
