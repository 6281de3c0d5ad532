import { describeRefusedWrite } from './refusedWrites';

test('names the act of a refused pick', () => {
  expect(describeRefusedWrite({ kind: 'addPick', artistName: 'Gulls' }).title).toContain('Gulls');
});

test('keeps the text of refused feedback', () => {
  const write = { kind: 'sendFeedback', feedback: { text: 'The map is wrong' } };

  expect(describeRefusedWrite(write).typedText).toBe('The map is wrong');
});
