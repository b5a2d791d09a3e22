import { useMutation, useQuery } from '@tanstack/react-query';

import { useDependencies } from '@/dependencies/DependenciesContext';
import type { NotificationPermission } from '@/dependencies/Notifications';
import { useServices } from '@/services/ServicesContext';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

interface NotificationPermissionState {
  /** Undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  requestPermission: () => void;
}

export function useNotificationPermission(): NotificationPermissionState {
  const { notifications } = useDependencies();
  const { queryClient } = useServices();
  // Always stale, so it is read again when the learner returns from Settings.
  const query = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    staleTime: 0,
  });
  const request = useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_QUERY_KEY, permission),
  });

  return { permission: query.data, requestPermission: () => request.mutate() };
}
