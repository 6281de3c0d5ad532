import { mergeValues } from './formValues';

const baseValues = { name: 'Ada Fern', genre: 'Folk', updatedAt: '1' };

test('takes each field from whoever changed it', () => {
  const editedValues = { ...baseValues, name: 'Ada Fern Trio' };
  const latestValues = { ...baseValues, genre: 'Jazz', updatedAt: '2' };

  expect(mergeValues(baseValues, editedValues, latestValues)).toEqual({
    name: 'Ada Fern Trio',
    genre: 'Jazz',
    updatedAt: '2',
  });
});

test('keeps the edited value of a field that both changed', () => {
  const mergedValues = mergeValues(
    baseValues,
    { ...baseValues, genre: 'Punk' },
    { ...baseValues, genre: 'Jazz' },
  );

  expect(mergedValues.genre).toBe('Punk');
});
