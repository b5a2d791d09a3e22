import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';

const NOTICES: readonly { icon: IconName; title: string; subtitle: string }[] = [
  {
    icon: 'file-check-outline',
    title: 'Use your own material',
    subtitle: 'Upload only what you own or have permission to use.',
  },
  {
    icon: 'lock-outline',
    title: 'Your courses are private',
    subtitle: 'No other learner can see your material or hear your lessons.',
  },
  {
    icon: 'text-search',
    title: 'AI content may contain errors',
    subtitle: 'Check anything important against your source.',
  },
  {
    icon: 'school-outline',
    title: 'No guarantee of exam results',
    subtitle: 'Rehear helps you study. It can’t promise a pass.',
  },
  {
    icon: 'medical-bag',
    title: 'No medical advice',
    subtitle: 'Never base anyone’s care on a lesson or an answer.',
  },
  {
    icon: 'bank-outline',
    title: 'Independent of exam bodies',
    subtitle: 'No organisation that runs an exam endorses Rehear or is affiliated with it.',
  },
];

export function NoticeList(): ReactElement {
  return (
    <Card list>
      {NOTICES.map((notice) => (
        <ListRow key={notice.title} iconColor="primary" {...notice} />
      ))}
    </Card>
  );
}
