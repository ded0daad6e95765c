import type { MailMessage, PushMessage } from '~/functions/src/clients/types';

async function fetchDeliveries<Message>(url: string): Promise<Message[]> {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`The dev media server returned status ${response.status} for deliveries`);
  }
  return (await response.json()) as Message[];
}

/** Returns the mail that `FakeMailer` sent to `address`, oldest first. */
export function fetchMail(origin: string, address: string): Promise<MailMessage[]> {
  return fetchDeliveries(`${origin}/mail?to=${encodeURIComponent(address)}`);
}

/** Returns the pushes that `FakePushSender` sent to `token`, oldest first. */
export function fetchPushes(origin: string, token: string): Promise<PushMessage[]> {
  return fetchDeliveries(`${origin}/pushes?token=${encodeURIComponent(token)}`);
}

/** Appends `messages` to the server's `/mail` or `/pushes` list at `url`. */
export async function recordDeliveries(
  url: string,
  messages: MailMessage[] | PushMessage[]
): Promise<void> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(messages),
  });
  if (!response.ok) {
    throw new Error(`POST ${url} returned status ${response.status}`);
  }
}
