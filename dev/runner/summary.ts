import { TEST_CARDS } from '../../test/fakes/testCards';
import { TEST_LOGINS } from '../testLogins';

export function printSection(title: string, rows: [string, string][]): void {
  const lines = rows.map(([name, value]) => `  ${name.padEnd(26)}${value}`);
  console.log(['', title, ...lines].join('\n'));
}

export function printTestLogins(): void {
  printSection(
    'Test logins (the code appears here and in the inbox)',
    Object.values(TEST_LOGINS).map(({ email, description }) => [email, description]),
  );
}

export function printTestCards(): void {
  printSection(
    'Test cards (any future expiry date and security code)',
    Object.values(TEST_CARDS).map(({ number, description }) => [number, description]),
  );
}
