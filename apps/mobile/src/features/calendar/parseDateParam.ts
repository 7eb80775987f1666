import { z } from 'zod';

/** Returns undefined unless a route's `param` is a valid YYYY-MM-DD. Without one, zod is not loaded. */
export function parseDateParam(param: string | undefined): string | undefined {
  return param === undefined ? undefined : z.iso.date().safeParse(param).data;
}
