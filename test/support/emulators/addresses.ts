// The addresses of the environment that `npm test` or `startTestEnvironment` started.

function readVariable(name: string, value: string | undefined): string {
  if (!value) throw new Error(`${name} is not set. Run this test through \`npm test\`.`);
  return value;
}

/** `${getFunctionsUrl()}/runCommand` is the address of that function. */
export function getFunctionsUrl(): string {
  return readVariable('FARELANE_FUNCTIONS_URL', process.env.FARELANE_FUNCTIONS_URL);
}

export function getInboxUrl(): string {
  return readVariable('FARELANE_INBOX_URL', process.env.FARELANE_INBOX_URL);
}

export function getShareUrl(): string {
  return readVariable('FARELANE_SHARE_URL', process.env.FARELANE_SHARE_URL);
}

export function getPreviewUrl(): string {
  return readVariable('FARELANE_PREVIEW_URL', process.env.FARELANE_PREVIEW_URL);
}
