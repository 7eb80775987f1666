import { useId, useState } from 'react';

/** Keeps the first `argument`, and makes it unique, so that a query never starts from another component's result. */
export function useSnapshotArgument<Argument extends object>(argument: Argument): Argument {
  const [snapshotArgument] = useState({ ...argument, snapshotId: useId() });
  return snapshotArgument;
}
