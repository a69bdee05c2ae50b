import { region } from '@farelane/domain';
import * as z from 'zod';

/** The settings that come from Secret Manager. Only the functions that list them can read them. */
export const SECRET_NAMES = ['SMTP_URL', 'SIGN_IN_SECRET'];

const createLimitSchema = (defaultValue: number) =>
  z.coerce.number().int().min(0).default(defaultValue);

const settingsSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  /** The HMAC key of sign-in codes and identifiers. Changing it detaches every account. */
  SIGN_IN_SECRET: z.string().min(32),
  MAIL_FROM: z.string().min(1),
  /** An e-mail-to-SMS address in which `{phone}` stands for the E.164 digits. */
  SMS_ADDRESS_TEMPLATE: z.string().includes('{phone}'),
  /** Comma-separated ISO country codes to which phone codes may be sent. */
  SMS_COUNTRIES: z
    .string()
    .default(region.phoneCountry)
    .transform((text) => text.split(',').map((country) => country.trim().toUpperCase())),
  SMS_DAILY_BUDGET: createLimitSchema(5000),
  CODES_PER_IDENTIFIER_HOURLY: createLimitSchema(5),
  CODES_PER_IDENTIFIER_DAILY: createLimitSchema(10),
  CODES_PER_ORIGIN_HOURLY: createLimitSchema(60),
  CODES_PER_ORIGIN_DAILY: createLimitSchema(300),
});

export type Settings = z.output<typeof settingsSchema>;

export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  const result = settingsSchema.safeParse(environment);
  if (result.success) return result.data;
  const names = new Set(result.error.issues.map((issue) => issue.path.join('.')));
  throw new Error(`Missing or invalid settings: ${[...names].join(', ')}`);
}
