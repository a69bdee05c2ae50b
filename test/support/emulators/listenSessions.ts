const SESSION_ID_PATTERN = /\/Listen\/channel\?\S*?\bSID=([^&\s]+)/g;

/**
 * The emulator keeps the listeners of a client that vanishes, and runs their queries again after
 * every write, which slows a long run. This ends them as the SDK would.
 */
export function createListenSessionTracker() {
  const sessionIds = new Set<string>();
  return {
    /** Takes a request's URL, or the raw text of HTTP requests. */
    recordRequest(text: string): void {
      for (const [, sessionId] of text.matchAll(SESSION_ID_PATTERN)) {
        if (sessionId) sessionIds.add(sessionId);
      }
    },
    async endSessions(): Promise<void> {
      const channelUrl = `http://${process.env.FIRESTORE_EMULATOR_HOST}/google.firestore.v1.Firestore/Listen/channel`;
      await Promise.allSettled(
        [...sessionIds].map((id) => fetch(`${channelUrl}?VER=8&SID=${id}&RID=0&TYPE=terminate`)),
      );
    },
  };
}
