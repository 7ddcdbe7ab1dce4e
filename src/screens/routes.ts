import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DraftRef } from '../common/drafts/pages';

export interface DraftParams extends DraftRef {
  /** The id was made just now, so there is no stored draft to wait for. */
  isNew?: boolean;
}

export type Routes = {
  ServerSetup: undefined;
  SignIn: undefined;
  Home: undefined;
  /** With `retake`, the next picture replaces the page of that id. */
  Capture: DraftParams & { retake?: string };
  Details: DraftParams;
  Outbox: undefined;
  History: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type Navigation = ScreenProps<keyof Routes>['navigation'];
