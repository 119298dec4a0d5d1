import type { Billing } from '@/types/billing.types';

const unreachable = () => Promise.reject(new Error('The store cannot be reached'));

/** Stands where the stores' billing will be wired in. It grants no tier and invents no price. */
export const unconnectedBilling: Billing = {
  getOffers: unreachable,
  purchase: unreachable,
  restore: unreachable,
  currentEntitlement: unreachable,
};
