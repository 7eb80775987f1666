import type { MailMessage } from './mailer';

export function buildSignInMail(email: string, code: string, lifetimeMinutes: number): MailMessage {
  // URLSearchParams percent-encodes every character that is special in HTML, except its own "&".
  const appLink = `syllacat://verify?${new URLSearchParams({ email, code }).toString()}`;
  const notice = `It works once and expires in ${lifetimeMinutes} minutes. If you didn't ask for it, you can ignore this email.`;
  return {
    to: email,
    subject: `${code} is your Syllacat code`,
    text: `Your Syllacat code is ${code}.\n\nOn your phone, this link fills it in:\n${appLink}\n\n${notice}\n`,
    html: `<div style="font-family:sans-serif;font-size:16px;color:#221F2E">
<p>Your Syllacat code is</p>
<p style="font-size:32px;font-weight:bold;letter-spacing:4px">${code}</p>
<p><a style="color:#6D28D9" href="${appLink.replace('&', '&amp;')}">Open Syllacat and sign in</a></p>
<p style="color:#615C6E">${notice}</p>
</div>`,
  };
}
