export type Billing = object;

export const unavailableBilling: Billing = {};
