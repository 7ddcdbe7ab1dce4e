import { DOC_KINDS } from '../../src/common/model/docTypes';
import { foreignReply, type Network } from './network';
import { USERS, type Office } from './office';
import type { Phone } from './phone';
import { putAway } from './pocket';
import type { FaultStep } from './scenario';
import { DAY, type Timeline } from './timeline';

type Steps = { [Step in FaultStep as Step['name']]: (step: Step) => unknown };

const nameOf = (user: number) => USERS[user] ?? USERS[0];

/** Each sets a fault going and returns, so that it overlaps whatever follows. */
export function faultSteps(time: Timeline, phone: Phone, network: Network, office: Office): Steps {
  const { server } = office;
  return {
    breakRequests: (rule) => network.faults.push({ ...rule }),
    killAtRequest: ({ call, answered }) =>
      network.faults.push({ call, fault: answered ? 'killedAtReply' : 'killedInFlight', times: 1 }),
    killAtWrite: ({ skip, landed }) =>
      phone.traps.push({ skip, effect: landed ? 'killAfter' : 'killBefore' }),
    failWrite: ({ skip }) => phone.traps.push({ skip, effect: 'fail' }),
    suspend: ({ lasting }) => putAway(time, phone, lasting),
    pocket: ({ lasting, ...habits }) => putAway(time, phone, lasting, habits),
    endSessions: () => server.endSessions(),
    expirePages: () => office.expirePages(),
    jumpClock({ by }) {
      phone.clockOffset += by;
      phone.clockJumpedBack ||= by < 0;
    },
    lieClosed({ days }) {
      phone.kill();
      phone.clockOffset += days * DAY;
    },
    fillDisk({ lasting }) {
      phone.diskFull = true;
      time.after(lasting, () => (phone.diskFull = false));
    },
    changeNetwork({ to, lasting }) {
      phone.setConnection(to);
      time.after(lasting, () => phone.setConnection('wifi'));
    },
    deadZone: ({ silent, lasting }) =>
      network.block('a dead zone', silent ? 'silence' : 'reset', lasting),
    portal: ({ status, body, lasting }) =>
      network.block('a portal', foreignReply(status, body), lasting),
    cutPages: ({ fault, times }) => network.faults.push({ call: 'page', fault, times }),
    restartServer({ lasting }) {
      office.restart();
      network.block('a stopped server', 'reset', lasting);
    },
    backUp: () => office.backUp(),
    restore({ which, lasting }) {
      network.block('a stopped server', 'reset', lasting);
      return office.restore(which);
    },
    unlicense({ user, lasting }) {
      server.unlicense(nameOf(user));
      time.after(lasting, () => server.license(nameOf(user)));
    },
    disableKinds({ user, lasting }) {
      server.setKinds(nameOf(user), ['ap_invoice']);
      time.after(lasting, () => server.setKinds(nameOf(user), [...DOC_KINDS]));
    },
  };
}
