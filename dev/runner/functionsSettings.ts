/** High enough that neither a developer nor a test run meets a sign-in cap. */
const CODE_LIMIT = '100000';

export const DEVELOPMENT_SIGN_IN_SECRET = 'development-only-sign-in-secret-0123456789';

/** The development values of the settings in backend/src/settings.ts. */
export function getFunctionsSettings(smtpUrl: string) {
  return {
    secrets: { SMTP_URL: smtpUrl, SIGN_IN_SECRET: DEVELOPMENT_SIGN_IN_SECRET },
    parameters: {
      MAIL_FROM: 'Farelane <sign-in@example.test>',
      SMS_ADDRESS_TEMPLATE: '{phone}@sms.example.test',
      SMS_DAILY_BUDGET: CODE_LIMIT,
      CODES_PER_IDENTIFIER_HOURLY: CODE_LIMIT,
      CODES_PER_IDENTIFIER_DAILY: CODE_LIMIT,
      CODES_PER_ORIGIN_HOURLY: CODE_LIMIT,
      CODES_PER_ORIGIN_DAILY: CODE_LIMIT,
    },
  };
}
