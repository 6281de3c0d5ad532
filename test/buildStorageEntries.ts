import { createFakeStorage } from '../dev/fakes/fakeSystem';
import { writeDocuments } from '../store/persistence/documentStorage';

/** Returns the storage of a phone where `user`, if given, is signed in and `slices` are persisted. */
export async function buildStorageEntries(user, slices = {}) {
  const entries = {};
  const memberSlices = user ? { member: { user }, writeQueue: { userId: user.id } } : {};
  await writeDocuments(createFakeStorage(entries), { ...memberSlices, ...slices });
  return entries;
}
