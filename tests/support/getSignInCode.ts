import { getDevOrigin } from '~/dev/config';
import { fetchMail } from '~/dev/mediaServer/deliveries';

/** Returns the code in the newest mail to `email`. */
export async function getSignInCode(email: string): Promise<string> {
  const messages = await fetchMail(getDevOrigin('media'), email);
  return /\d{6}/.exec(messages.at(-1).text)[0];
}
