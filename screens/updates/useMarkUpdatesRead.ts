import { useFocusEffect } from '@react-navigation/native';
import { union } from 'es-toolkit';
import { useCallback, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { markUpdatesRead, selectUnreadUpdates } from '../../store/updates/updatesSlice';

/** Marks updates as read while the screen is in front. Returns the ids that were unread in this visit. */
export function useMarkUpdatesRead(): string[] {
  const dispatch = useAppDispatch();
  const unreadUpdates = useAppSelector(selectUnreadUpdates);
  const [newIds, setNewIds] = useState<string[]>([]);

  const unreadIds = unreadUpdates.map(update => update.id);
  if (unreadIds.some(id => !newIds.includes(id))) {
    setNewIds(union(newIds, unreadIds));
  }

  useFocusEffect(
    useCallback(() => {
      if (unreadUpdates.length > 0) {
        dispatch(markUpdatesRead());
      }
    }, [dispatch, unreadUpdates]),
  );
  return newIds;
}
