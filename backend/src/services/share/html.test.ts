import { html } from './html';

test('escapes text', () => {
  expect(html`${'<b>Ravi</b> & sons'}`.source).toBe('&lt;b&gt;Ravi&lt;/b&gt; &amp; sons');
});

test('escapes both quotes, so that text cannot leave an attribute', () => {
  expect(html`${`"D'Souza"`}`.source).toBe('&quot;D&#39;Souza&quot;');
});

test('keeps nested markup and escapes its text once', () => {
  const items = ['<', '>'].map((text) => html`<b>${text}</b>`);

  expect(html`${items}`.source).toBe('<b>&lt;</b><b>&gt;</b>');
});

test('omits null and false but keeps zero', () => {
  expect(html`${null}${false}${0}`.source).toBe('0');
});
