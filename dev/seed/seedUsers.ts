import { TEST_LOGINS } from '../testLogins';
import { writeUser } from './writeUser';

export async function seedUsers(): Promise<void> {
  await Promise.all(TEST_LOGINS.map(writeUser));
}
