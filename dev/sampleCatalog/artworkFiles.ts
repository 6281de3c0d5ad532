import { readdirSync } from 'node:fs';
import path from 'node:path';
import { ARTWORK_URL_PREFIX } from './sampleFields';

const ARTWORK_DIRECTORY = path.join(__dirname, 'artwork');

/** File paths by the image URL that the sample catalog uses. */
export const ARTWORK_PATHS_BY_URL = new Map(
  readdirSync(ARTWORK_DIRECTORY)
    .filter(fileName => fileName.endsWith('.webp'))
    .map(fileName => [ARTWORK_URL_PREFIX + fileName, path.join(ARTWORK_DIRECTORY, fileName)]),
);
