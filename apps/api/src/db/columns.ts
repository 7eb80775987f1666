import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` that is read and written as an ISO 8601 string in UTC, the API's format. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});
