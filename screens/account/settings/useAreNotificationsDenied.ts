import { useEffect, useState } from 'react';
import { useServices } from '../../../hooks/useServices';

/** Reads the permission again on foreground, which follows the system's prompt and its settings. */
export function useAreNotificationsDenied(): boolean {
  const { onForeground, reminderScheduler } = useServices();
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    function readPermission(): void {
      void reminderScheduler
        .getPermission()
        .then(permission => setIsDenied(permission === 'notificationsDenied'));
    }
    readPermission();
    return onForeground(readPermission);
  }, [onForeground, reminderScheduler]);

  return isDenied;
}
