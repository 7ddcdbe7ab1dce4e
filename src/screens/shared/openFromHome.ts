import type { DraftRef } from '../../common/drafts/pages';
import type { Navigation } from '../routes';

/** Opens a draft's form in place of every screen above Home, such as another draft's camera. */
export function openFromHome(navigation: Navigation, { id, kind }: DraftRef): void {
  const home = { name: 'Home', key: navigation.getState().routes[0]?.key } as const;
  navigation.reset({ index: 1, routes: [home, { name: 'Details', params: { id, kind } }] });
}
