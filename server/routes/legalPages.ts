import escapeHtml from 'escape-html';
import { Router } from 'express';

const STYLE_SHEET = `
  :root { color-scheme: light dark; }
  body { max-width: 42rem; margin: 0 auto; padding: 1.5rem 1rem 3rem; font: 1rem/1.6 system-ui, sans-serif;
    color: light-dark(#1c1f1d, #eef0ec); background: light-dark(#fff, #0c1511); }
  h1, a { color: light-dark(#17402f, #d2b062); }
  h1 { line-height: 1.2; }
  h2 { margin-top: 2rem; font-size: 1.15rem; }`;

const PRIVACY_BODY = `
  <p>Trotwell is a private diary for your horses. Your records are shown to you alone. They are not
  sold, and the app has no advertising and no usage tracking.</p>
  <h2>What the server keeps</h2>
  <ul>
    <li>Your name, your e-mail address, and a one-way hash of your password.</li>
    <li>The contact details that you choose to add: your own, your yard’s, and your people to call.</li>
    <li>Your horses, their photos and everything that you log about them.</li>
    <li>The day on which each of your sign-ins was last used, and a hash of your latest reset code.</li>
    <li>For a few hours, a count of password and reset attempts, under a hash of the e-mail and
    network address.</li>
  </ul>
  <p>Server logs hold each request’s time, path and result, and nothing that you typed. Your e-mail
  address is used only to sign you in and to send a reset code when you ask for one.</p>
  <h2>What your device keeps</h2>
  <p>Your sign-in, a copy of recently loaded records for use without a signal, unsaved drafts and
  scheduled reminders. Signing out removes them. Reminders pass through no push service.</p>
  <h2>Crash reports</h2>
  <p>The phone app can send a report to Google’s Firebase Crashlytics when it crashes or a request
  fails. A report says where in the code that happened, with the device model, system version and a
  random installation id. It has nothing that you typed. You can turn reports off in Settings.</p>
  <h2>Your choices</h2>
  <p>In Settings you can change your details, export your records, or
  <a href="/delete-account">delete your account</a>. Your data is kept until you do.</p>`;

const DELETE_ACCOUNT_BODY = `
  <ol>
    <li>Sign in to Trotwell on your phone, or <a href="/app">in this browser</a>.</li>
    <li>On the Dashboard, open <b>Settings</b>, then <b>Delete account</b>.</li>
    <li>Export your data if you want a copy. The export has your records, but not your photos.</li>
    <li>Type your e-mail address, and confirm.</li>
  </ol>
  <p>Your profile, contact details, horses, photos, records and sign-ins are removed from the
  database at once. This cannot be undone. A backup made earlier holds them until it is replaced.</p>
  <p>If you have forgotten your password, choose <b>Forgot password?</b> when signing in.
  See also our <a href="/privacy">privacy policy</a>.</p>`;

function renderContactSection(supportEmail: string): string {
  const email = escapeHtml(supportEmail);
  return `<h2>Contact</h2><p>Write to <a href="mailto:${email}">${email}</a>.</p>`;
}

function renderPage(title: string, body: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Trotwell</title>
<link rel="icon" href="/app/favicon.ico">
<style>${STYLE_SHEET}</style>
<main><h1>${title}</h1>${body}</main>
</html>`;
}

export function createLegalPagesRouter(supportEmail: string | undefined): Router {
  const router = Router();
  const contactSection = supportEmail ? renderContactSection(supportEmail) : '';

  router.get('/privacy', (_request, response) => {
    response.send(renderPage('Privacy policy', PRIVACY_BODY + contactSection));
  });
  router.get('/delete-account', (_request, response) => {
    response.send(renderPage('Delete your account', DELETE_ACCOUNT_BODY + contactSection));
  });

  return router;
}
