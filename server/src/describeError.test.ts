import { DrizzleQueryError } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { describeError } from './describeError.ts';

test('names each address of a host that refused the connection', () => {
  const error = new AggregateError([
    new Error('connect ECONNREFUSED ::1:5432'),
    new Error('connect ECONNREFUSED 127.0.0.1:5432'),
  ]);

  expect(describeError(error)).toBe(
    'connect ECONNREFUSED ::1:5432; connect ECONNREFUSED 127.0.0.1:5432',
  );
});

test('returns the cause of a failed query', () => {
  const error = new DrizzleQueryError('create schema drizzle', [], new Error('permission denied'));

  expect(describeError(error)).toBe('permission denied');
});
