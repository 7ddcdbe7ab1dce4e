import type { Profile } from '../../src/common/api/protocol';
import type { DocTypeDef } from '../../src/common/model/docTypes';
import { requireLicense, type User } from '../accounts/user';
import type { ServerContext } from '../context';
import { digest } from '../utils/digest';

/** Hands out the document types, and remembers each version that a phone may still be using. */
export class Setups {
  private remembered: string | undefined;

  constructor(private readonly context: ServerContext) {}

  /** `tag` changes whenever the profile does. */
  profileFor(user: User): { profile: Profile; tag: string } {
    requireLicense(user);
    const { docTypes, lists, setupVersion, listsVersion } = this.context.settings.current;
    this.remember(setupVersion, docTypes);

    const enabled = docTypes.filter(({ kind }) => user.kinds.includes(kind));
    const listNames = new Set(enabled.flatMap(({ fields }) => fields.map(({ list }) => list)));
    const profile = {
      displayName: user.displayName,
      enabledKinds: enabled.map(({ kind }) => kind),
      docTypes,
      lists: Object.fromEntries([...lists].filter(([name]) => listNames.has(name))),
      setupVersion,
    };
    return { profile, tag: digest(setupVersion, listsVersion, user.displayName, user.kinds) };
  }

  /** The types as they were at that version. One that was never served gets today's. */
  docTypesAt(version: string | undefined): DocTypeDef[] {
    const { docTypes, setupVersion } = this.context.settings.current;
    if (version === undefined || version === setupVersion) return docTypes;
    const sql = 'SELECT docTypes FROM setups WHERE version = ?';
    const json = this.context.db.value<string>(sql, version);
    return json ? (JSON.parse(json) as DocTypeDef[]) : docTypes;
  }

  private remember(version: string, docTypes: DocTypeDef[]): void {
    if (version === this.remembered) return;
    const sql = 'INSERT OR IGNORE INTO setups VALUES (?, ?)';
    this.context.db.run(sql, version, JSON.stringify(docTypes));
    this.remembered = version;
  }
}
