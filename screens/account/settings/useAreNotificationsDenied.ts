import { useState } from 'react';
import { useForegroundEffect } from '../../../hooks/useForegroundEffect';
import { useServices } from '../../../hooks/useServices';

/** Reads the permission again on foreground, which follows the system's prompt and its settings. */
export function useAreNotificationsDenied(): boolean {
  const { reminderScheduler } = useServices();
  const [isDenied, setIsDenied] = useState(false);

  useForegroundEffect(() => {
    void reminderScheduler
      .getPermission()
      .then(permission => setIsDenied(permission === 'notificationsDenied'));
  });

  return isDenied;
}
