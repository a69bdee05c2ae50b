import type { CommandName } from '@farelane/domain';

/** The server carries out the next `commandName`, but its reply fails. Resolves at that moment. */
export function dropNextReply(commandName: CommandName): Promise<void> {
  const realFetch = globalThis.fetch;
  return new Promise((resolve) => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
      const response = await realFetch(url, options);
      if (!String(options?.body).includes(commandName)) return response;
      fetchSpy.mockRestore();
      resolve();
      throw new TypeError('Network request failed');
    });
  });
}
