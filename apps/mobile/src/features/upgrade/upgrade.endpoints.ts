import { defineLocalQuery, localApi } from '../../db/localApi';
import { deviceValues } from '../../db/schema/deviceValues';
import { classes } from '../../db/schema/planner';
import { outbox } from '../../db/schema/sync';
import { listAcceptedClasses } from './activeClasses';
import { pendingReceiptValue } from './receipts';

export const { useListAcceptedClassesQuery, useGetPendingReceiptQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    listAcceptedClasses: build.query(defineLocalQuery([classes, outbox], listAcceptedClasses)),
    getPendingReceipt: build.query(defineLocalQuery([deviceValues], pendingReceiptValue.read)),
  }),
});
