import type { InterfaceLanguage } from '~/api/model/language';

export interface TestLogin {
  userId: string;
  email: string;
  displayName: string;
  language: InterfaceLanguage;
}

export const TEST_LOGINS: TestLogin[] = [
  { userId: 'jiwoo', email: 'jiwoo@example.com', displayName: '박지우', language: 'ko' },
  { userId: 'minsu', email: 'minsu@example.com', displayName: '김민수', language: 'ko' },
  { userId: 'seoyeon', email: 'seoyeon@example.com', displayName: '이서연', language: 'ko' },
  { userId: 'doyun', email: 'doyun@example.com', displayName: '최도윤', language: 'ko' },
  { userId: 'emma', email: 'emma@example.com', displayName: 'Emma Clarke', language: 'en' },
  { userId: 'daniel', email: 'daniel@example.com', displayName: 'Daniel Ortiz', language: 'en' },
];

/** Returns a token for `signInWithCustomToken`. Only the Auth emulator accepts unsigned JSON. */
export function createEmulatorToken(userId: string): string {
  return JSON.stringify({ uid: userId });
}
