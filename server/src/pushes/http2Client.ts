import { connect, type ClientHttp2Session, type OutgoingHttpHeaders } from 'node:http2';
import { text } from 'node:stream/consumers';
import { noop } from 'es-toolkit';

export interface Http2Response {
  status: number;
  body: string;
}

interface Http2Client {
  post: (path: string, headers: OutgoingHttpHeaders, body: string) => Promise<Http2Response>;
  close: () => void;
}

/** Returns a client that keeps one connection to `origin`, and reconnects after a failure. */
export function createHttp2Client(origin: string, timeoutMs: number): Http2Client {
  let currentSession: ClientHttp2Session | undefined;

  function getSession(): ClientHttp2Session {
    if (!currentSession || currentSession.closed || currentSession.destroyed) {
      // One stream at a time until the server states its limit.
      currentSession = connect(origin, { peerMaxConcurrentStreams: 1 });
      // A session's error also fails its open streams, which report it.
      currentSession.on('error', noop);
    }
    return currentSession;
  }

  return {
    post: async (path, headers, requestBody) => {
      const session = getSession();
      const stream = session.request({ ...headers, ':method': 'POST', ':path': path });
      // An unanswered request can mean a dead connection, which later requests must not reuse.
      const timer = setTimeout(() => {
        session.destroy(new Error(`${origin} did not respond within ${timeoutMs} ms`));
      }, timeoutMs);
      let status: number | undefined;
      stream.on('response', responseHeaders => {
        status = responseHeaders[':status'];
      });
      try {
        const body = await text(stream.end(requestBody));
        if (status === undefined) {
          throw new Error(`${origin} closed the stream without a response`);
        }
        return { status, body };
      } finally {
        clearTimeout(timer);
      }
    },
    close: () => {
      currentSession?.destroy();
    },
  };
}
