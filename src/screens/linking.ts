import type { LinkingOptions } from '@react-navigation/native';
import type { Routes } from './routes';

/** Nothing links into the phone app. */
export const linking: LinkingOptions<Routes> | undefined = undefined;
