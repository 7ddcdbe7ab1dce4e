import { DOC_KINDS } from '../../src/common/capture/docTypes';
import type { Network } from './network';
import { USERS, type Office } from './office';
import type { Phone } from './phone';
import type { FaultStep } from './scenario';
import type { Timeline } from './timeline';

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
    suspend: ({ lasting }) => phone.suspend(lasting),
    endSessions: () => server.endSessions(),
    expirePages: () => office.expirePages(),
    jumpClock({ by }) {
      phone.clockOffset += by;
      phone.clockJumpedBack ||= by < 0;
    },
    fillDisk({ lasting }) {
      phone.diskFull = true;
      time.after(lasting, () => (phone.diskFull = false));
    },
    changeNetwork({ to, lasting }) {
      phone.setConnection(to);
      time.after(lasting, () => phone.setConnection('wifi'));
    },
    deadZone({ silent, lasting }) {
      network.deadZone ??= { silent, causes: new Map() };
      time.after(lasting, () => (network.deadZone = undefined));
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
