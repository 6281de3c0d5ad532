import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { requestSync, selectIsSyncing } from '../../store/sync/syncSlice';
import { HEADER_HEIGHT } from '../../theme/metrics';

interface SyncRefreshControlProps extends Omit<RefreshControlProps, 'refreshing'> {
  /** For a list that starts behind an `ArtworkHeader`: moves the spinner below the header. */
  isBehindHeader?: boolean;
}

/** Pull to refresh, for a list's `refreshControl`. It spins only for a sync that it started. */
export function SyncRefreshControl({
  isBehindHeader = false,
  onRefresh,
  ...controlProps
}: SyncRefreshControlProps): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const isSyncing = useAppSelector(selectIsSyncing);
  const [isPulled, setIsPulled] = useState(false);
  if (isPulled && !isSyncing) {
    setIsPulled(false);
  }

  return (
    <RefreshControl
      progressViewOffset={isBehindHeader ? top + HEADER_HEIGHT : undefined}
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
