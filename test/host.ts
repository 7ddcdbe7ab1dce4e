import type Sharp from 'sharp';

/**
 * Loads a module outside Jest's sandbox, once for each worker. The server and sharp need that under
 * a phone's globals. A relative id starts from this folder.
 */
declare const requireOnHost: <T>(id: string) => T;

export const onHost = requireOnHost;
export const sharp = onHost<typeof Sharp>('sharp');
