import { once } from 'node:events';
import type { IncomingHttpHeaders, IncomingMessage, ServerResponse } from 'node:http';
import { createServer, request } from 'node:https';
import type { AddressInfo } from 'node:net';
import { createBodyMeter } from './bodyMeter';

export type Fault =
  /** Answers in the server's place. An object body is sent as JSON, a string as HTML. */
  | { status: number; body?: string | object; headers?: Record<string, string> }
  /** Cuts the connection before the server hears of the request. */
  | 'dropRequest'
  /** Lets the server act, then cuts the connection. */
  | 'dropReply'
  /** Neither forwards nor answers. */
  | 'stall'
  /** Lets the server act, and keeps its reply until the rule is lifted. */
  | 'holdReply';

/** A refusal as the document server itself would word it. */
export function problem(status: number, reason: string, more = {}): Fault {
  return { status, body: { status, reason, ...more } };
}

export const SERVER_ERROR = problem(500, 'server_error');

interface Rule {
  match: RegExp;
  fault: Fault;
  times: number;
  skip: number;
  lifted: Promise<void>;
}

export interface SeenRequest {
  /** Method and path, as `POST /api/v1/uploads`. Rules match against this. */
  line: string;
  headers: IncomingHttpHeaders;
  /** The server's status, once it has answered. */
  status?: number;
}

export interface FaultProxyOptions {
  target: string;
  /** The authority of the target's certificate. */
  ca: string;
  /** The proxy's own. */
  cert: string;
  key: string;
  /** Serves the target under this sub-path, such as `/a/b`. */
  prefix?: string;
}

/** A TLS proxy on loopback that stands in front of the real server and misbehaves on demand. */
export async function startFaultProxy({ target, ca, cert, key, prefix = '' }: FaultProxyOptions) {
  const rules = new Set<Rule>();
  const seen: SeenRequest[] = [];
  const bodies = createBodyMeter();

  function ruleFor(line: string) {
    const rule = [...rules].find(({ match, times }) => times > 0 && match.test(line));
    if (!rule || rule.skip-- > 0) return undefined;
    rule.times--;
    return rule;
  }

  function forward(from: IncomingMessage, to: ServerResponse, entry: SeenRequest, rule?: Rule) {
    const { method, headers, url = '' } = from;
    const options = { method, headers, ca, servername: 'localhost' };
    const upstream = request(target + url.slice(prefix.length), options, async (reply) => {
      entry.status = reply.statusCode;
      if (rule?.fault === 'holdReply') await rule.lifted;
      if (rule?.fault === 'dropReply' || to.destroyed) {
        reply.resume();
        to.destroy();
      } else reply.pipe(to.writeHead(reply.statusCode!, reply.headers));
    });
    upstream.on('error', () => to.destroy());
    to.on('close', () => upstream.writableEnded || upstream.destroy());
    void bodies.carry(from, upstream);
  }

  const server = createServer({ cert, key }, (from, to) => {
    const entry = { line: `${from.method} ${from.url}`, headers: from.headers };
    seen.push(entry);
    const rule = ruleFor(entry.line);
    const outside = from.url?.startsWith(`${prefix}/`) ? undefined : { status: 404 };
    const fault: Fault | undefined = rule?.fault ?? outside;
    if (fault === 'dropRequest') return void to.destroy();
    if (fault === 'stall') return;
    if (typeof fault !== 'object') return forward(from, to, entry, rule);
    const { status, body = `<h1>${status}</h1>`, headers } = fault;
    const isHtml = typeof body === 'string';
    from.resume().on('end', () => {
      const type = isHtml ? 'text/html' : 'application/problem+json';
      to.writeHead(status, { 'content-type': type, ...headers });
      to.end(isHtml ? body : JSON.stringify(body));
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `https://localhost:${(server.address() as AddressInfo).port}${prefix}`,
    seen,
    bodies,
    count: (match: RegExp) => seen.filter(({ line }) => match.test(line)).length,

    /** Applies the fault to matching requests, after `skip` of them. The result lifts it. */
    inject(match: RegExp, fault: Fault, { times = Infinity, skip = 0 } = {}) {
      let release = () => {};
      const lifted = new Promise<void>((resolve) => (release = resolve));
      const rule = { match, fault, times, skip, lifted };
      rules.add(rule);
      return () => {
        rules.delete(rule);
        release();
      };
    },

    async stop() {
      server.closeAllConnections();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}

export type FaultProxy = Awaited<ReturnType<typeof startFaultProxy>>;
