import { countBy, range } from 'es-toolkit';

/** Sends `requestCount` concurrent requests and counts the responses by status. */
export async function countStatuses(requestCount, sendRequest) {
  const responses = await Promise.all(range(requestCount).map(index => sendRequest(index)));
  return countBy(responses, response => response.status);
}

/** Returns the items of every page of `path`, fetched one item at a time. */
export async function fetchAllItems(client, path, cursor = undefined) {
  const { body } = await client.get(path).query({ limit: 1, cursor }).expect(200);
  const laterItems = body.nextCursor ? await fetchAllItems(client, path, body.nextCursor) : [];
  return [...body.items, ...laterItems];
}
