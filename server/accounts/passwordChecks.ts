import type { Credentials, PasswordChange } from '../../src/common/api/protocol';
import { fold } from '../../src/common/utils/fold';
import type { ServerContext } from '../context';
import { Refusal } from '../errors';
import { Invitations } from './invitations';
import {
  makeDecoyHash,
  deriveSalt,
  hashPassword,
  hasSalt,
  describePasswordProblem,
  verifyPassword,
} from './passwords';
import { SignInLimits } from './signInLimits';
import { SignInQueue } from './signInQueue';
import { hasPassword, type User } from './user';
import type { Users } from './users';

export interface Caller {
  address: string;
  isAbandoned: () => boolean;
}

function fieldRefusal(field: string, problem: string): Refusal {
  return new Refusal('invalid_fields', problem, { fields: { [field]: problem } });
}

/** Every check of a password or an invitation's code, under one set of limits and in one queue. */
export class PasswordChecks {
  private readonly limits = new SignInLimits();
  private readonly queue = new SignInQueue();
  private readonly invitations: Invitations;

  constructor(
    private readonly context: ServerContext,
    private readonly users: Users,
  ) {
    this.invitations = new Invitations(context.db);
  }

  /** The user, if the password is theirs. */
  identify({ username, password }: Credentials, caller: Caller): Promise<User | undefined> {
    return this.queue.run(async () => {
      const user = this.users.findAsTyped(username);
      const attempt = { name: fold(username), passwordHash: user?.passwordHash, ...caller };
      const right = await this.limits.attempt(attempt, () => this.matches(password, user));
      return right ? user : undefined;
    }, caller.isAbandoned);
  }

  isInvited(user: User, code: string): boolean {
    return this.invitations.isValid(code, user, this.context.clock.now());
  }

  /** Makes the password the user's if the invitation is valid, and otherwise changes nothing. */
  async acceptInvitation(credentials: Credentials, caller: Caller): Promise<void> {
    const { db, log } = this.context;
    const { username, password, invitation: code } = credentials;
    if (code === undefined) return;
    const invitee = (): User | undefined => {
      const user = this.users.find(username);
      return user && this.isInvited(user, code) ? user : undefined;
    };
    // Counted apart from passwords, since who has forgotten theirs is often locked out already.
    const attempt = { name: `${fold(username)}\ninvitation`, passwordHash: undefined, ...caller };
    if (!(await this.limits.attempt(attempt, async () => invitee() !== undefined))) return;
    const passwordHash = await this.hashNew('password', password, caller);
    await db.write(() => {
      // Another request may have used the code meanwhile.
      const user = invitee();
      if (!user) return;
      this.users.storePassword(user.id, passwordHash);
      log('info', 'Accepted an invitation', { user: user.username, address: caller.address });
    });
  }

  /**
   * The new password's hash. Its salt is derived from the session and both passwords, so the same
   * request is known again after a lost reply, when its current password no longer is.
   */
  async hashChanged(
    user: User,
    token: string,
    change: PasswordChange,
    caller: Caller,
  ): Promise<string> {
    const { currentPassword, newPassword } = change;
    const salt = deriveSalt(token, [currentPassword, newPassword]);
    const attempt = { name: fold(user.username), passwordHash: user.passwordHash, ...caller };
    const check = async (): Promise<boolean> =>
      hasSalt(user.passwordHash, salt) || this.matches(currentPassword, user);
    if (!(await this.queue.run(() => this.limits.attempt(attempt, check), caller.isAbandoned))) {
      // A 401 would tell the app that the session has ended.
      throw fieldRefusal('currentPassword', 'The current password is wrong.');
    }
    return this.hashNew('newPassword', newPassword, caller, salt);
  }

  private matches(password: string, user: User | undefined): Promise<boolean> {
    const hash =
      user && hasPassword(user) ? user.passwordHash : makeDecoyHash(this.context.passwordCost);
    return verifyPassword(password, hash);
  }

  private hashNew(field: string, password: string, caller: Caller, salt?: string): Promise<string> {
    const problem = describePasswordProblem(password);
    if (problem) throw fieldRefusal(field, problem);
    return this.queue.run(
      () => hashPassword(password, this.context.passwordCost, salt),
      caller.isAbandoned,
    );
  }
}
