/** By default unread, and says that the default performance moved from 19:30 to 20:30. */
export function buildUpdate(fields = {}) {
  return {
    id: 'update-1',
    kind: 'time_changed',
    title: 'Friday Session',
    body: 'The start time changed.',
    subjectType: 'performance',
    subjectId: 'performance-1',
    imageUrl: null,
    startAt: '2027-05-14T20:30:00.000Z',
    previousStartAt: '2027-05-14T19:30:00.000Z',
    createdAt: '2027-05-14T18:00:00.000Z',
    isRead: false,
    ...fields,
  };
}
