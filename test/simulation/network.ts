import type { AxiosAdapter, AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import { STATUS_OF_REASON, type Reason } from '../../src/common/api/protocol';
import { FileBody } from '../../src/common/interfaces/transport';
import type { Launch } from './launch';
import type { Office, Reply } from './office';
import type { Phone } from './phone';
import type { CallName, RequestFault } from './scenario';
import { MINUTE, SECOND, type Timeline } from './timeline';

export interface Request {
  call: CallName;
  config: InternalAxiosRequestConfig;
}

/** Hears of one request. */
export interface Observer {
  /** It met a fault that may cost an attempt. Requests that share a `cause` may cost only one. */
  blame(cause?: object): void;
  handled(reply: Reply): void;
}

type Fault = RequestFault | 'killedInFlight' | 'killedAtReply';
export type Ending = Reply | 'reset' | 'silence';

/** The answer of something that is not our server: a portal, a proxy or a gateway. */
export function foreignReply(status: number, body: 'html' | 'json' | 'none' = 'html'): Reply {
  const data = { html: '<h1>Wi-Fi login</h1>', json: `{"status":${status}}`, none: '' }[body];
  return { status, data, headers: { location: 'https://portal.test/login' } };
}

function refusal(reason: Reason, headers = {}): Reply {
  const status = STATUS_OF_REASON[reason];
  const data = JSON.stringify({ status, reason, title: reason, detail: reason });
  return { status, data, headers: { 'tus-resumable': '1.0.0', ...headers } };
}

interface Effect {
  /** What the phone gets in place of the server's reply. */
  ending: Ending;
  /** How much of the request the server hears. */
  arrives: 'whole' | 'part' | 'nothing';
  /** It may not cost an attempt. */
  free?: boolean;
}

const EFFECTS: Partial<Record<Fault, Effect>> = {
  requestLost: { ending: 'reset', arrives: 'nothing' },
  replyLost: { ending: 'reset', arrives: 'whole' },
  replyNeverComes: { ending: 'silence', arrives: 'whole' },
  arrivesLate: { ending: 'reset', arrives: 'whole' },
  cutInside: { ending: 'reset', arrives: 'part' },
  stallInside: { ending: 'silence', arrives: 'part' },
  serverError: { ending: refusal('server_error'), arrives: 'nothing' },
  serverFull: { ending: refusal('storage_full'), arrives: 'nothing', free: true },
  busy: { ending: refusal('rate_limited', { 'retry-after': '90' }), arrives: 'nothing' },
  gatewayGivesUp: { ending: foreignReply(504, 'none'), arrives: 'whole' },
  loginPage: { ending: foreignReply(200), arrives: 'nothing' },
} satisfies Record<RequestFault, Effect>;

function callOf({ method, url = '' }: InternalAxiosRequestConfig): CallName {
  if (url.includes('/uploads')) return method === 'head' ? 'offset' : 'page';
  if (url.endsWith('/documents')) return 'create';
  if (url.endsWith('/cancel')) return 'cancel';
  return url.endsWith('/status') ? 'status' : 'any';
}

/** Carries requests to the office. Once on its way, a request outlives a cancel or a kill. */
export class Network {
  faults: { call: CallName; fault: Fault; times: number }[] = [];
  /** The phone shows a signal, but nothing reaches the server. The newest one answers. */
  private readonly blocks: { name: string; ending: Ending; causes: Map<Launch, object> }[] = [];

  constructor(
    private readonly time: Timeline,
    private readonly phone: Phone,
    private readonly office: Office,
    private readonly observe: (request: Request) => Observer,
  ) {}

  block(name: string, ending: Ending, lasting: number): void {
    const block = { name, ending, causes: new Map() };
    this.blocks.push(block);
    this.time.after(lasting, () => this.blocks.splice(this.blocks.indexOf(block), 1));
  }

  adapterFor(launch: Launch): AxiosAdapter {
    return (config) =>
      new Promise((resolve, reject) => {
        config.signal?.addEventListener?.('abort', () => reject(new Error('aborted')));
        this.carry(launch, { call: callOf(config), config }, (ending) => {
          if (ending === 'reset') return reject(new Error('ECONNRESET'));
          const data = config.method === 'head' ? '' : ending.data;
          resolve({ headers: {}, ...ending, data, config } as AxiosResponse);
        });
      });
  }

  private faultFor(call: CallName): Fault | undefined {
    const rule = this.faults.find((it) => it.times > 0 && [call, 'any'].includes(it.call));
    if (rule) rule.times--;
    return rule?.fault;
  }

  private bodyOf({
    data,
  }: InternalAxiosRequestConfig): { name: string; bytes: Buffer } | undefined {
    const mark = data instanceof FileBody && this.phone.disk.files.get(data.name);
    if (!mark) return undefined;
    const { start = 0, end } = data.range ?? {};
    const bytes = this.office.jpegs.of(mark).subarray(start, end);
    return { name: `${mark} ${start}+${bytes.length}`, bytes };
  }

  private carry(launch: Launch, request: Request, end: (ending: Reply | 'reset') => void): void {
    const { time, phone, office } = this;
    const { call, config } = request;
    const observer = this.observe(request);
    const { socketGeneration } = phone;
    const { restarts } = office;
    const body = this.bodyOf(config);
    const name = `${config.method} ${body?.name ?? config.url?.split('/v1')[1]?.replace(/0000.{28}/, '')}`;
    const oneWayMs = () => time.upTo(call === 'page' ? 2 * SECOND : 300);
    const answer = (ending: Ending) => {
      if (ending === 'silence') return;
      launch.after(oneWayMs(), () =>
        end(phone.socketGeneration === socketGeneration ? ending : 'reset'),
      );
    };

    if (phone.connection === 'offline') return answer('reset');
    const block = this.blocks.at(-1);
    if (block) {
      time.log(`${name}: ${block.name}`);
      time.reach(`${block.name} met a page`, call === 'page');
      // A new launch cannot know of the block, and may pay once more.
      block.causes.set(launch, block.causes.get(launch) ?? {});
      observer.blame(block.causes.get(launch));
      return answer(block.ending);
    }

    const fault = this.faultFor(call);
    time.log(`${name}${fault ? `: ${fault}` : ''}`);
    const effect = fault && EFFECTS[fault];
    let bytes = body?.bytes;
    if (effect?.arrives === 'part') {
      bytes =
        bytes && bytes.length > 1 ? bytes.subarray(0, time.upTo(bytes.length - 1)) : undefined;
    }
    const isLost = effect?.arrives === 'nothing' || (effect?.arrives === 'part' && !bytes);
    // A cut that leaves bytes at the server is progress, and so costs nothing.
    // That is, if the phone may ask how many they are.
    const isFree = effect?.free && call !== 'offset';
    if (effect && !isFree && (isLost || effect.arrives === 'whole')) observer.blame();
    if (fault === 'killedInFlight') phone.kill();
    if (effect && (isLost || fault === 'arrivesLate')) answer(effect.ending);
    if (isLost) return;

    time.after(fault === 'arrivesLate' ? time.upTo(2 * MINUTE) : oneWayMs(), async () => {
      if (office.restarts !== restarts) {
        time.log(`${name}: ended by the restart`);
        observer.blame();
        return answer('reset');
      }
      const reply = await office.handle(config, bytes);
      const offset = reply.headers?.['upload-offset'];
      time.log(`${name} -> ${reply.status}${offset ? ` at ${offset}` : ''}`);
      if (effect?.arrives === 'part' && reply.status >= 300) observer.blame();
      observer.handled(reply);
      if (fault === 'killedAtReply') phone.kill();
      if (fault !== 'arrivesLate') answer(effect?.ending ?? reply);
    });
  }
}
