import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { requestSync, selectIsSyncing } from '../../store/sync/syncSlice';

/** Pull to refresh, for a list's `refreshControl`. It spins only for a sync that it started. */
export function SyncRefreshControl({
  onRefresh,
  ...controlProps
}: Omit<RefreshControlProps, 'refreshing'>): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const isSyncing = useAppSelector(selectIsSyncing);
  const [isPulled, setIsPulled] = useState(false);
  if (isPulled && !isSyncing) {
    setIsPulled(false);
  }

  return (
    <RefreshControl
      {...controlProps}
      refreshing={isPulled}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
      onRefresh={() => {
        dispatch(requestSync());
        setIsPulled(true);
        onRefresh?.();
      }}
    />
  );
}
