import { escape } from 'es-toolkit';
import type { MailMessage } from '../../adapters/SmtpMailer.ts';
import type { Credentials } from './schemas.ts';

export function createSignInMessage(
  credentials: Credentials,
  publicUrl: string,
  lifetimeMinutes: number,
): MailMessage {
  return {
    to: credentials.email,
    subject: `${credentials.code} is your Rehear code`,
    text: [
      `Your Rehear code is ${credentials.code}`,
      `Enter it in the app, or open this link on your phone:\n${publicUrl}/auth/link?${new URLSearchParams(credentials)}`,
      `The code works once, for ${lifetimeMinutes} minutes. If you did not ask for it, you can ignore this message.`,
    ].join('\n\n'),
  };
}

/** Mail clients do not link custom URL schemes, so the e-mail links to this page, and the page to the app. */
export function renderAppLinkPage(credentials: Credentials): string {
  const appLink = escape(`rehear://sign-in?${new URLSearchParams(credentials)}`);
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Sign in to Rehear</title>
    <style>
      body { margin: 0; padding: 25vh 24px 0; background: #4a5bc4; color: #fff; font: 18px system-ui; text-align: center; }
      a { display: inline-block; margin: 16px; padding: 16px 48px; border-radius: 14px; background: #fff; color: #2f3c8f; font-weight: 700; text-decoration: none; }
    </style>
  </head>
  <body>
    <h1>Sign in to Rehear</h1>
    <a href="${appLink}">Open the app</a>
    <p>Not on your phone? Enter <strong>${escape(credentials.code)}</strong> in the app.</p>
  </body>
</html>`;
}
