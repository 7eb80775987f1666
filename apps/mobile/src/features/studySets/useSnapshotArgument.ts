import { useId, useState } from 'react';

/** Keeps the first `argument`, and makes it unique, so that a query loads once for each mounted screen. */
export function useSnapshotArgument<Argument extends object>(argument: Argument): Argument {
  const [snapshotArgument] = useState({ ...argument, snapshotId: useId() });
  return snapshotArgument;
}
