import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { ReminderPermission } from '../../utils/services/Reminders';
import { useToast } from '../ui/useToast';
import { useServices } from '../useServices';

interface ReminderPermissionState {
  /** `undefined` until it has been read. */
  permission: ReminderPermission | undefined;
  /** Shows the system prompt if the system still allows it. */
  requestPermission: () => void;
  /** Like `requestPermission`, and resolves to the resulting permission. Never rejects. */
  resolvePermission: () => Promise<ReminderPermission>;
  refreshPermission: () => void;
}

const QUERY_KEY = ['reminderPermission'];

export function useReminderPermission(): ReminderPermissionState {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const { showError } = useToast();
  const queryClient = useQueryClient();
  const query = useQuery({ queryKey: QUERY_KEY, queryFn: () => reminders.permission() });
  const request = useMutation({
    mutationFn: async () => {
      await reminders.configureChannel(t('reminders.channel'));
      return reminders.requestPermission();
    },
    onSuccess: (permission) => queryClient.setQueryData(QUERY_KEY, permission),
    onError: showError,
  });
  return {
    permission: query.data,
    requestPermission: () => request.mutate(),
    // `onError` has shown the failure.
    resolvePermission: () => request.mutateAsync().catch(() => query.data ?? 'undetermined'),
    refreshPermission: () => void query.refetch(),
  };
}
