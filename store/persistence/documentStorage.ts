import { range } from 'es-toolkit';
import type { KeyValueStorage } from '../../services/system';

/** Increase it, and migrate in `readDocument`, when a stored shape changes incompatibly. */
const FORMAT_VERSION = 1;

/** At most 900 KB of UTF-8. Android cannot read a value much over 1 MB. */
const MAX_CHUNK_LENGTH = 300_000;

/** Stored under the document's name. Its JSON text is in the keys `name/0`, `name/1` and so on. */
interface DocumentHeader {
  formatVersion: number;
  chunkCount: number;
  textLength: number;
}

function splitIntoChunks(text: string): string[] {
  const chunks = [];
  let start = 0;
  while (start < text.length) {
    // Half of a surrogate pair would be replaced when the chunk is encoded.
    const splitsSurrogatePair = (text.codePointAt(start + MAX_CHUNK_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + MAX_CHUNK_LENGTH + (splitsSurrogatePair ? 1 : 0);
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

async function getDocumentKeys(storage: KeyValueStorage, names: string[]): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter(key => names.some(name => key === name || key.startsWith(`${name}/`)));
}

/** Resolves to the stored value, or to undefined if it is missing or unreadable. */
export async function readDocument(storage: KeyValueStorage, name: string): Promise<unknown> {
  try {
    const headerText = (await storage.getMany([name]))[name];
    if (!headerText) {
      return undefined;
    }
    const header = JSON.parse(headerText) as DocumentHeader;
    const chunkKeys = range(header.chunkCount).map(index => `${name}/${index}`);
    const chunksByKey = await storage.getMany(chunkKeys);
    const text = chunkKeys.map(key => chunksByKey[key]).join('');
    return text.length === header.textLength ? JSON.parse(text) : undefined;
  } catch {
    return undefined;
  }
}

/** Writes all of `valuesByName` in one transaction. */
export async function writeDocuments(
  storage: KeyValueStorage,
  valuesByName: Record<string, unknown>,
): Promise<void> {
  const entries: Record<string, string> = {};
  for (const [name, value] of Object.entries(valuesByName)) {
    const text = JSON.stringify(value);
    const chunks = splitIntoChunks(text);
    const header: DocumentHeader = {
      formatVersion: FORMAT_VERSION,
      chunkCount: chunks.length,
      textLength: text.length,
    };
    entries[name] = JSON.stringify(header);
    for (const [index, chunk] of chunks.entries()) {
      entries[`${name}/${index}`] = chunk;
    }
  }
  await storage.setMany(entries);

  const storedKeys = await getDocumentKeys(storage, Object.keys(valuesByName));
  const surplusKeys = storedKeys.filter(key => !(key in entries));
  if (surplusKeys.length > 0) {
    await storage.removeMany(surplusKeys);
  }
}

export async function removeDocuments(storage: KeyValueStorage, names: string[]): Promise<void> {
  await storage.removeMany(await getDocumentKeys(storage, names));
}
