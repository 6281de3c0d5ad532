import { hash } from '@node-rs/argon2';
import { expect, test, vi } from 'vitest';
import { verifySecret } from './secretHashes.ts';

vi.mock('@node-rs/argon2', () => ({ hash: vi.fn() }));

test('computes one hash when there is no stored hash to verify', async () => {
  await verifySecret(undefined, 'front row forever');

  expect(hash).toHaveBeenCalledOnce();
});
