// The billing adapter of a build without a store. docs/billing.md says how to replace it.
import { BillingError, type Billing } from '../services/billing/billing';

function rejectUnavailable(): Promise<never> {
  return Promise.reject(new BillingError('unavailable'));
}

export const unavailableBilling: Billing = {
  getProducts: rejectUnavailable,
  purchase: rejectUnavailable,
  restore: rejectUnavailable,
  getEntitlement: rejectUnavailable,
};
