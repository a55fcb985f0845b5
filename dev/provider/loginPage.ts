import { describeRole, TEST_LOGINS, type TestLogin } from './testLogins';

const STYLES = `
  :root { color-scheme: light dark; --page: #F8FAFC; --card: #FFFFFF; --border: #E2E8F0; --text: #0F172A;
    --muted: #5B6B82; --accent: #1D4ED8; --error: #B91C1C; }
  @media (prefers-color-scheme: dark) { :root { --page: #121212; --card: #181818; --border: #303030;
    --text: #FFFFFF; --muted: #A0A0A0; --accent: #60A5FA; --error: #F87171; } }
  * { box-sizing: border-box; }
  body { margin: 0; background: var(--page); color: var(--text); font: 500 14px/1.4 system-ui, sans-serif; }
  header { background: #0B1E3D; color: #FFFFFF; padding: 40px 0 28px; }
  header div, main { max-width: 440px; margin: 0 auto; padding: 0 16px; }
  header p { color: #A9B8CF; margin: 6px 0 0; }
  h1 { font-size: 22px; font-weight: 800; margin: 0; }
  main { padding-block: 16px 24px; }
  form { display: grid; gap: 10px; }
  button, input { font: inherit; color: inherit; min-height: 48px; border: 1px solid var(--border);
    background: var(--card); border-radius: 12px; padding: 0 14px; min-width: 0; }
  button { cursor: pointer; }
  button:active { transform: scale(0.98); }
  .login { display: flex; align-items: center; gap: 12px; padding: 14px; border-radius: 16px; text-align: left; }
  .login:hover { border-color: var(--accent); }
  .avatar, .role { color: var(--accent); background: #3B82F61F; font-weight: 700; flex: none; }
  .avatar { width: 40px; line-height: 40px; border-radius: 12px; text-align: center; }
  .role { margin-left: auto; padding: 3px 8px; border-radius: 7px; font-size: 12px; }
  strong { display: block; font-size: 15px; }
  small, label { color: var(--muted); font-size: 13px; }
  label { margin-top: 20px; }
  .primary { background: #2563EB; border: 0; color: #FFFFFF; font-weight: 700; }
  .cancel { background: none; border: 0; color: var(--accent); font-weight: 700; }
  @media (max-width: 370px) { .avatar { display: none; } }
  [role=alert] { color: var(--error); margin: 0; }
`;

function renderPage(title: string, subtitle: string, content: string): string {
  return `<!doctype html><html lang="en"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1"><link rel="icon" href="data:,">
    <title>${title}</title><style>${STYLES}</style></head>
    <body><header><div><h1>${title}</h1><p>${subtitle}</p></div></header><main>${content}</main></body></html>`;
}

function renderLogin(login: TestLogin): string {
  const initials = login.displayName.replace(/[^A-Z]/g, '');
  return `<button class="login" name="email" value="${login.email}">
    <span class="avatar" aria-hidden="true">${initials}</span>
    <span><strong>${login.displayName}</strong><small>${login.email}</small></span>
    <span class="role">${describeRole(login)}</span></button>`;
}

export function renderLoginPage(hasError: boolean): string {
  return renderPage(
    'Choose an account',
    'This page stands in for your company’s sign-in during development.',
    `<form method="post">${Object.values(TEST_LOGINS).map(renderLogin).join('')}</form>
    <form method="post">
      <label for="email">Or any address at example.com</label>
      <input id="email" name="email" type="email" placeholder="name@example.com" autocapitalize="none" required>
      ${hasError ? '<p role="alert">Use an address that ends in @example.com.</p>' : ''}
      <button class="primary">Continue</button>
      <button class="cancel" name="cancel" value="1" formnovalidate>Cancel</button>
    </form>`,
  );
}

export function renderErrorPage(): string {
  return renderPage('This sign-in has ended', 'Close this window and sign in again from the app.', '');
}
