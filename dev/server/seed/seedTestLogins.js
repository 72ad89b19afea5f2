import { signIn } from '../signIn.js';

export const TEST_LOGINS = [{ email: 'new@example.com', description: 'A new dieter' }];

/** Creates the accounts of `TEST_LOGINS` on `backend`. Existing accounts stay as they are. */
export async function seedTestLogins(backend) {
  for (const { email } of TEST_LOGINS) {
    const { request } = await signIn(backend, { email });
    await request('DELETE', '/auth/session');
  }
}
