import { createSmtpGateway } from '../../backend/src/gateways/mailGateway';
import { createLifecycle } from '../runner/lifecycle';
import { startInbox } from './startInbox';

let lifecycle;
let sendMail;
let inboxUrl;

beforeEach(async () => {
  lifecycle = createLifecycle();
  const { smtpUrl, httpPort } = await startInbox(lifecycle, 0, '127.0.0.1');
  const gateway = createSmtpGateway(smtpUrl, 'sign-in@example.test');
  sendMail = (to, text) => gateway.send({ to, subject: 'Code', text });
  inboxUrl = `http://127.0.0.1:${httpPort}`;
});

afterEach(() => lifecycle.stop());

test('lists received messages newest first', async () => {
  await sendMail('first@example.test', '111111');
  await sendMail('second@example.test', '222222');

  expect(await (await fetch(`${inboxUrl}/messages`)).json()).toEqual([
    { to: 'second@example.test', text: expect.stringContaining('222222') },
    { to: 'first@example.test', text: expect.stringContaining('111111') },
  ]);
});

test('shows markup in a message as text', async () => {
  await sendMail('rider@example.test', '<b>Ravi</b>');

  expect(await (await fetch(inboxUrl)).text()).toContain('&#60;b&#62;Ravi');
});
