import { AppError } from '~/api/model/errors';
import type { InterfaceLanguage } from '~/api/model/language';
import { type requestSignInCodeCallable, SIGN_IN_CODE_TTL_MINUTES } from '~/api/model/signIn';

import type { Mailer, MailMessage } from '../clients/types';
import type { RequestOf } from '../common/createCallable';
import { enforceRateLimit } from '../common/rateLimit';
import { issueSignInCode } from './signInCodes';

function formatMail(code: string, language: InterfaceLanguage): Omit<MailMessage, 'to'> {
  if (language === 'ko') {
    return {
      subject: '도란 로그인 코드',
      text:
        `로그인 코드: ${code}\n\n${SIGN_IN_CODE_TTL_MINUTES}분 안에 도란 앱에 입력해 주세요. ` +
        '요청한 적이 없다면 이 메일은 무시해도 돼요.',
    };
  }
  return {
    subject: 'Your Doran sign-in code',
    text:
      `Sign-in code: ${code}\n\nEnter it in Doran within ${SIGN_IN_CODE_TTL_MINUTES} minutes. ` +
      "If you didn't ask for it, you can ignore this e-mail.",
  };
}

export async function requestSignInCode(
  { email, language }: RequestOf<typeof requestSignInCodeCallable>,
  ipAddress: string,
  mailer: Mailer
): Promise<void> {
  await enforceRateLimit('signInCodePerIpAddress', ipAddress);
  await enforceRateLimit('signInCodePerEmail', email);
  await enforceRateLimit('dailySignInCodePerEmail', email);
  const code = await issueSignInCode(email);
  try {
    await mailer.sendMail({ to: email, ...formatMail(code, language) });
  } catch (cause) {
    throw new AppError('service-unavailable', 'sendMail failed for a sign-in code', { cause });
  }
}
