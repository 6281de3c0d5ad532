import { useFocusEffect } from '@react-navigation/native';
import { addListener, removeListener } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import { showToast } from '../../components/states/toasts';
import { getTargetName } from '../../domain/favorites';
import { useAppDispatch } from '../../hooks/useStore';
import { requireMember } from '../../store/session/sessionThunks';
import { enqueueWrite } from '../../store/writeQueue/writeQueueSlice';

/** Offers Undo for a favorite that is removed on this screen, where its star leaves with its row. */
export function useRemovalUndo(): void {
  const dispatch = useAppDispatch();

  useFocusEffect(
    useCallback(() => {
      function offerUndo({ payload: write }: ReturnType<typeof enqueueWrite>): void {
        if (write.kind !== 'removeFavorite') {
          return;
        }
        const name = getTargetName(write.favorite);
        const pendingAction = enqueueWrite({ kind: 'addFavorite', favorite: write.favorite });
        showToast(`Removed ${name}`, {
          label: 'Undo',
          onPress: () =>
            dispatch(requireMember({ title: `Sign in to save ${name}`, pendingAction })),
        });
      }

      const listener = { actionCreator: enqueueWrite, effect: offerUndo };
      dispatch(addListener(listener));
      return () => void dispatch(removeListener(listener));
    }, [dispatch]),
  );
}
