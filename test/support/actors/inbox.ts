import { findSignInCode, type InboxMessage } from '../../../dev/inbox/inboxPage';
import { getInboxUrl } from '../emulators/addresses';

/** The newest code sent to an address that contains `recipient`. `requestCode` returns only after delivery. */
export async function readSignInCode(recipient: string): Promise<string> {
  const messages: InboxMessage[] = await (await fetch(`${getInboxUrl()}/messages`)).json();
  const code = findSignInCode(messages.find(({ to }) => to.includes(recipient))?.text ?? '');
  if (!code) throw new Error(`The inbox has no code for ${recipient}`);
  return code;
}
