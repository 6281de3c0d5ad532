import type { ApiSchemas } from '../services/api/types';

export const TEST_LOGINS: Record<'member' | 'editor', ApiSchemas['RegistrationInput']> = {
  member: { email: 'fan@example.com', password: 'sidestage-fan', displayName: 'Robin Ellery' },
  editor: { email: 'editor@example.com', password: 'sidestage-editor', displayName: 'Sam Arden' },
};
