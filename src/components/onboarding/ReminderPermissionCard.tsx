import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';

export function ReminderPermissionCard(): ReactElement {
  const { permission = 'undetermined', requestPermission } = useNotificationPermission();

  const rowsByPermission = {
    undetermined: {
      subtitle: 'See what’s due each day.',
      trailing: (
        <Button
          pill
          variant="outlined"
          label="Turn on"
          aria-label="Turn on reminders"
          onPress={requestPermission}
        />
      ),
    },
    granted: {
      subtitle: 'Reminders are on. Choose their time in Plan.',
      trailing: <Icon name="check-circle" color="success" />,
    },
    denied: { subtitle: 'Reminders are off. You can allow them later in Settings.' },
  };

  return (
    <Card list>
      <ListRow
        icon="bell-outline"
        iconColor="primary"
        title="Daily reminder"
        {...rowsByPermission[permission]}
      />
    </Card>
  );
}
