import * as z from 'zod/mini';
import { isKnownKind } from '../../model/docTypes';
import { retakesReplySchema, type RetakesReply } from '../protocol/retakes';
import type { Request } from '../request';

export interface RetakeCalls {
  /** The office's open requests for the user's own documents. */
  retakes(signal?: AbortSignal): Promise<RetakesReply>;
}

const openReplySchema = z.object({ retakes: z.array(z.looseObject({ kind: z.string() })) });

/** A later server may ask for a kind that this app lacks, which must not hide the other requests. */
function readRetakes({ body }: { body: unknown }): RetakesReply | undefined {
  const retakes = openReplySchema
    .safeParse(body)
    .data?.retakes.filter(({ kind }) => isKnownKind(kind));
  return retakesReplySchema.safeParse({ retakes }).data;
}

export function retakeCalls(request: Request): RetakeCalls {
  return {
    retakes: (signal) => request({ method: 'get', path: '/retakes', signal, read: readRetakes }),
  };
}
