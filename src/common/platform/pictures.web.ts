import type { Picture } from './types';

export function lendBlob(blob: Blob): Picture {
  const uri = URL.createObjectURL(blob);
  return { uri, release: () => URL.revokeObjectURL(uri) };
}

export async function blobOf(picture: Picture): Promise<Blob> {
  return (await fetch(picture.uri)).blob();
}
