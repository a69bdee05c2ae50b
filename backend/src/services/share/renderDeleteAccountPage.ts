import { html } from './html';
import { renderDocument } from './renderDocument';

/** App stores require a public page that says how to delete an account. */
export const renderDeleteAccountPage = (): string =>
  renderDocument({
    title: 'Delete your account',
    main: html`
      <section class="card padded stack">
        <h1>Delete your Farelane account</h1>
        <p class="secondary">Riders and operators can do this in the app. It cannot be undone.</p>
        <ol>
          <li>Open Farelane and sign in with your mobile number or email address.</li>
          <li>Open <strong>Profile</strong>.</li>
          <li>Tap <strong>Delete account</strong> and confirm.</li>
        </ol>
      </section>
      <section class="card padded stack">
        <h2>Before you delete</h2>
        <p class="secondary">
          Finish or cancel your trips, and wait for any payment or refund to settle. Open requests
          are cancelled and quotes are withdrawn for you.
        </p>
      </section>
      <section class="card padded stack">
        <h2>What is removed</h2>
        <ul class="secondary">
          <li>Your sign-in, name, phone number and email address</li>
          <li>Trusted contacts, saved places, cars and drivers</li>
          <li>Exact addresses, trip locations and share links</li>
          <li>Notes, comments and notifications</li>
          <li>Drafts on your phone</li>
        </ul>
      </section>
      <section class="card padded stack">
        <h2>What stays</h2>
        <p class="secondary">
          The amounts, dates, localities and star ratings of past trips stay without your name, so
          that the other party’s records remain complete.
        </p>
      </section>
    `,
  });
