import type { ReactElement } from 'react';

import { IconTile } from './IconTile';
import { StateMessage } from './StateMessage';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry?: () => void;
  retryLabel?: string;
  /** Shows the cause as a missing connection rather than as a failure. */
  offline?: boolean;
}

export function ErrorState({
  title,
  message,
  onRetry,
  retryLabel = 'Try again',
  offline,
}: ErrorStateProps): ReactElement {
  useAnnouncement(`${title}. ${message}`);

  return (
    <StateMessage
      illustration={
        <IconTile
          icon={offline ? 'cloud-off-outline' : 'alert-circle-outline'}
          tone={offline ? 'primary' : 'error'}
          size={88}
        />
      }
      title={title}
      message={message}
      action={onRetry && { label: retryLabel, variant: 'outlined', onPress: () => onRetry() }}
    />
  );
}
