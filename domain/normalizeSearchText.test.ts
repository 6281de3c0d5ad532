import { normalizeSearchText } from './normalizeSearchText';

test.each([
  ['sorlandet', 'Sørlandet'],
  ["it's late", 'It’s Late'],
  ['바다', '푸른바다밴드'],
  ['  CAFE  noir ', 'Café Noir'],
])('finds %p in %p', (query, text) => {
  expect(normalizeSearchText(text)).toContain(normalizeSearchText(query));
});
