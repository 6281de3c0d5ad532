import { buildFestival } from '../test/builders';
import { getFestivalPhase } from './showStates';

test.each([
  ['upcoming', '2027-05-21T05:59:00.000Z'],
  ['running', '2027-05-21T06:00:00.000Z'],
  ['running', '2027-05-24T01:00:00.000Z'],
  ['ended', '2027-05-24T06:00:00.000Z'],
])('a festival from 21 to 23 May is %s at %s', (expectedPhase, now) => {
  expect(getFestivalPhase(buildFestival(), 'UTC', now)).toBe(expectedPhase);
});
