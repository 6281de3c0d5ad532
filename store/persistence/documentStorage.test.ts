import { mapValues } from 'es-toolkit';
import { createFakeStorage } from '../../dev/fakes/fakeSystem';
import { readDocument, writeDocuments } from './documentStorage';

async function writeText(text, entries = {}) {
  await writeDocuments(createFakeStorage(entries), { lyrics: text });
  return entries;
}

test('keeps every stored value under 1 MB', async () => {
  const entries = await writeText('바'.repeat(1_000_000));

  expect(Math.max(...Object.values(entries).map(value => Buffer.byteLength(value)))).toBeLessThan(
    1_000_000,
  );
});

test('splits no surrogate pair between chunks', async () => {
  const text = '🎸'.repeat(400_000);

  const encodedEntries = mapValues(await writeText(text), value => Buffer.from(value).toString());

  expect((await readDocument(createFakeStorage(encodedEntries), 'lyrics')) === text).toBe(true);
});

test('removes the surplus chunks of a document that shrinks', async () => {
  const entries = await writeText('a'.repeat(1_000_000));

  await writeText('a', entries);

  expect(Object.keys(entries)).toEqual(['lyrics', 'lyrics/0']);
});
