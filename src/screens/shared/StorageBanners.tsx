import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { strings } from '../../common/strings';
import { Banner } from '../../components/Banner';
import { AppWindow } from '../../components/icons';
import { needsHomeScreen } from './homeScreen';
import { useCounts, useServices } from './services';

/** Leads an iPhone's user to the Home Screen. `next` says what to do there, or before. */
export function InstallBanner({ next }: { next: string }): ReactNode {
  if (!needsHomeScreen) return null;
  const { title, why } = strings().homeScreen;
  return <Banner tone="waiting" glyph={AppWindow} title={title} body={`${why} ${next}`} />;
}

/** Says how this browser could lose the unsent work, for as long as there is any. */
export function UnsentRiskBanner(): ReactNode {
  const evictable = useStore(useServices().space.state, (state) => state.evictable);
  if (useCounts().unsent === 0) return null;
  if (needsHomeScreen) return <Banner tone="waiting" {...strings().homeScreen.unsent} />;
  return evictable && <Banner tone="neutral" {...strings().notices.evictable} />;
}
