import { useEffect, useMemo, useState } from 'react';
import type { FieldDef, ListEntry } from '../../common/model/docTypes';
import { recentValues } from '../../common/queries/recent';
import { createListSearch, type ListSearch } from '../../common/model/pickListSearch';
import { ownCaptures } from '../../common/queries/captures';
import type { Lists } from '../../common/storage/sessionRecords';
import { useAccount, useCapturesLoaded, useServices } from '../shared/services';
import { useStorageAlert } from '../shared/useStorageAlert';

export interface FieldWithLists {
  def: FieldDef;
  entries?: readonly ListEntry[];
  list?: ListSearch;
  recent: ListEntry[];
}

/** Each field with its pick list and recent values. Neither changes while the form is open. */
export function useFormFields(fields: readonly FieldDef[]): FieldWithLists[] {
  const { session, captures } = useServices();
  const account = useAccount();
  const loaded = useCapturesLoaded();
  const alertIfFails = useStorageAlert();
  const [lists, setLists] = useState<Lists>();

  useEffect(() => {
    void alertIfFails(session.lists()).then(setLists);
  }, [account, alertIfFails, session]);

  return useMemo(() => {
    const own = loaded ? ownCaptures(captures.state.getState().all, account) : [];
    return fields.map((def) => {
      const entries = def.list === undefined ? undefined : lists?.[def.list];
      const list = entries?.length ? createListSearch(entries) : undefined;
      const recent = recentValues(own, def).flatMap(
        (value) => list?.find(value) ?? (list && def.listOnly ? [] : { value }),
      );
      return { def, entries, list, recent };
    });
  }, [account, captures, fields, lists, loaded]);
}
