interface TestLogin {
  email: string;
  description: string;
}

/** The accounts that the development data holds. Their sign-in codes arrive in the inbox. */
export const TEST_LOGINS = {
  newRider: { email: 'new.rider@example.test', description: 'Rider with no trips' },
  rider: { email: 'rider@example.test', description: 'Rider with past trips' },
  operator: { email: 'operator@example.test', description: 'Approved operator' },
  secondOperator: { email: 'operator2@example.test', description: 'Approved operator' },
  thirdOperator: { email: 'operator3@example.test', description: 'Approved operator' },
  pendingOperator: { email: 'pending@example.test', description: 'Operator waiting for approval' },
  admin: { email: 'admin@example.test', description: 'Admin' },
} as const satisfies Record<string, TestLogin>;
