export interface TestLogin {
  displayName: string;
  email: string;
  /** Null for an account that the company has not invited. */
  role: 'admin' | 'manager' | 'rep' | null;
}

export const TEST_LOGINS = {
  admin: { displayName: 'Alex Silva', email: 'alex@example.com', role: 'admin' },
  manager: { displayName: 'Dana Kim', email: 'dana@example.com', role: 'manager' },
  rep: { displayName: 'Maya Chen', email: 'maya@example.com', role: 'rep' },
  nonMember: { displayName: 'Sam Rivera', email: 'sam@example.com', role: null },
} as const satisfies Record<string, TestLogin>;

export function describeRole({ role }: TestLogin): string {
  return role ? role[0].toUpperCase() + role.slice(1) : 'Not invited';
}

/** The local provider has an account for every address at example.com. */
export function isTestEmail(email: string): boolean {
  return /^[a-z0-9._+-]+@example\.com$/.test(email);
}
