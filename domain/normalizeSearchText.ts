import { deburr } from 'es-toolkit';

/** Folds case, accents, apostrophes and white space, as the server's `normalize_search_text` does. */
export function normalizeSearchText(text: string): string {
  const decomposedText = text.replace(/['‘’ʼ`´]/g, '').normalize('NFKD');
  return deburr(decomposedText).toLowerCase().replace(/\s+/g, ' ').trim();
}
