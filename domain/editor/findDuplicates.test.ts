import { findDuplicates } from './findDuplicates';

test.each([
  ['paper harbor', 'Paper Harbor'],
  ['The Paper Harbour', 'Paper Harbor'],
  ['Moss and Marrow', 'Moss & Marrow'],
  ['Sorlandet', 'Sørlandet'],
  ['푸른바다 밴드', '푸른바다밴드'],
])('takes "%s" for "%s"', (title, existingTitle) => {
  expect(findDuplicates(title, [{ title: existingTitle }])).toHaveLength(1);
});

test.each(['Paper', 'Paper Tigers', 'Paper Harbor Tribute Band'])(
  'tells "%s" from "Paper Harbor"',
  title => {
    expect(findDuplicates(title, [{ title: 'Paper Harbor' }])).toEqual([]);
  },
);
