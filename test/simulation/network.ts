import type { AxiosAdapter, AxiosResponse, InternalAxiosRequestConfig } from 'axios';
import { FileBody } from '../../src/common/api/transport';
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
type Ending = Reply | 'reset' | 'silence';

/** What the phone gets in place of the server's reply, and whether the server hears the request. */
const FAULTS: Record<RequestFault, { ending: Ending; arrives: boolean }> = {
  requestLost: { ending: 'reset', arrives: false },
  replyLost: { ending: 'reset', arrives: true },
  replyNeverComes: { ending: 'silence', arrives: true },
  arrivesLate: { ending: 'reset', arrives: true },
  serverError: { ending: { status: 500, data: '' }, arrives: false },
  gatewayGivesUp: { ending: { status: 504, data: '' }, arrives: true },
  busy: { ending: { status: 429, data: '', headers: { 'retry-after': '90' } }, arrives: false },
  loginPage: { ending: { status: 200, data: '<h1>Wi-Fi login</h1>' }, arrives: false },
};

function callOf({ method, url = '' }: InternalAxiosRequestConfig): CallName {
  if (method === 'put') return 'page';
  if (url.endsWith('/documents')) return 'create';
  return url.includes('/by-request/') ? 'find' : 'any';
}

/** Carries requests to the office. Once on its way, a request outlives a cancel or a kill. */
export class Network {
  faults: { call: CallName; fault: Fault; times: number }[] = [];
  /** The phone shows a signal, but nothing gets through. */
  deadZone?: { silent: boolean; causes: Map<Launch, object> };

  constructor(
    private readonly time: Timeline,
    private readonly phone: Phone,
    private readonly office: Office,
    private readonly observe: (request: Request) => Observer,
  ) {}

  adapterFor(launch: Launch): AxiosAdapter {
    return (config) =>
      new Promise((resolve, reject) => {
        config.signal?.addEventListener?.('abort', () => reject(new Error('aborted')));
        this.carry(launch, { call: callOf(config), config }, (ending) => {
          if (ending === 'reset') reject(new Error('ECONNRESET'));
          else resolve({ headers: {}, ...ending, config } as AxiosResponse);
        });
      });
  }

  private faultFor(call: CallName): Fault | undefined {
    const rule = this.faults.find((it) => it.times > 0 && [call, 'any'].includes(it.call));
    if (rule) rule.times--;
    return rule?.fault;
  }

  private carry(launch: Launch, request: Request, end: (ending: Reply | 'reset') => void): void {
    const { time, phone, deadZone } = this;
    const { call, config } = request;
    const observer = this.observe(request);
    const { socketGeneration } = phone;
    const mark = config.data instanceof FileBody && phone.disk.files.get(config.data.name);
    const name = `${config.method} ${mark || config.url?.split('/v1')[1]}`;
    const oneWayMs = () => time.upTo(call === 'page' ? 2 * SECOND : 300);
    const answer = (ending: Ending) => {
      if (ending === 'silence') return;
      launch.after(oneWayMs(), () =>
        end(phone.socketGeneration === socketGeneration ? ending : 'reset'),
      );
    };

    if (phone.connection === 'offline') return answer('reset');
    if (deadZone) {
      time.log(`${name}: dead zone`);
      // A new launch cannot know of the zone, and may pay once more.
      deadZone.causes.set(launch, deadZone.causes.get(launch) ?? {});
      observer.blame(deadZone.causes.get(launch));
      return answer(deadZone.silent ? 'silence' : 'reset');
    }

    const fault = this.faultFor(call);
    time.log(`${name}${fault ? `: ${fault}` : ''}`);
    const instead = fault && fault in FAULTS ? FAULTS[fault as RequestFault] : undefined;
    if (instead) observer.blame();
    if (fault === 'killedInFlight') phone.kill();
    if (instead && (!instead.arrives || fault === 'arrivesLate')) answer(instead.ending);
    if (instead?.arrives === false) return;

    time.after(fault === 'arrivesLate' ? time.upTo(2 * MINUTE) : oneWayMs(), async () => {
      const reply = await this.office.handle(config, mark || undefined);
      time.log(`${name} -> ${reply.status}`);
      observer.handled(reply);
      if (fault === 'killedAtReply') phone.kill();
      if (fault !== 'arrivesLate') answer(instead?.ending ?? reply);
    });
  }
}
