import type Sharp from 'sharp';

/** Loads a module outside the phone's sandbox. A relative id starts from this folder. */
declare const requireOnHost: <T>(id: string) => T;

export const onHost = requireOnHost;
export const sharp = onHost<typeof Sharp>('sharp');
