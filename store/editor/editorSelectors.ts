import { selectUser } from '../member/memberSelectors';
import type { RootState } from '../types';

export function selectIsEditor(state: RootState): boolean {
  return selectUser(state)?.isEditor ?? false;
}
