import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import { omit } from 'es-toolkit';
import type { MemberWrite } from '../../domain/memberWrites';
import { startSession } from '../session/sessionSlice';

export type QueuedWrite = MemberWrite & { writeId: string };

interface WriteQueueState {
  /** The member who made `writes`. Null for a guest, who can queue feedback. */
  userId: string | null;
  /** Oldest first. */
  writes: QueuedWrite[];
  /** The writes of members whose session expired before another member signed in. */
  heldWritesByUserId: Record<string, QueuedWrite[]>;
}

const initialState: WriteQueueState = { userId: null, writes: [], heldWritesByUserId: {} };

function removeWrite(state: WriteQueueState, { payload }: PayloadAction<QueuedWrite>): void {
  state.writes = state.writes.filter(write => write.writeId !== payload.writeId);
}

export const writeQueueSlice = createSlice({
  name: 'writeQueue',
  initialState,
  reducers: {
    enqueueWrite: {
      prepare: (write: MemberWrite) => ({ payload: { ...write, writeId: nanoid() } }),
      reducer(state, { payload }: PayloadAction<QueuedWrite>) {
        state.writes.push(payload);
      },
    },
    acknowledgeWrite: removeWrite,
    dropRefusedWrite: removeWrite,
    discardQueuedWrites: state => ({ ...state, userId: null, writes: [] }),
  },
  extraReducers: builder =>
    builder.addCase(startSession, (state, { payload: user }) => {
      if (state.userId && state.userId !== user.id && state.writes.length > 0) {
        state.heldWritesByUserId[state.userId] = state.writes;
        state.writes = [];
      }
      state.userId = user.id;
      state.writes.unshift(...(state.heldWritesByUserId[user.id] ?? []));
      state.heldWritesByUserId = omit(state.heldWritesByUserId, [user.id]);
    }),
  selectors: { selectQueuedWrites: state => state.writes },
});

export const { enqueueWrite, acknowledgeWrite, dropRefusedWrite, discardQueuedWrites } =
  writeQueueSlice.actions;
export const { selectQueuedWrites } = writeQueueSlice.selectors;
