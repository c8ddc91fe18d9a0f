export const FREE_DOCUMENT_LIMIT = 6;

export type Plan = 'free' | 'trial' | 'plus';

export interface Entitlement {
  plan: Plan;
  /** Epoch milliseconds; null on the free plan. */
  expiresAt: number | null;
}

export const FREE_ENTITLEMENT: Entitlement = {plan: 'free', expiresAt: null};

/** A cached entitlement counts as free once it has expired. */
export function getActivePlan(
  {plan, expiresAt}: Entitlement,
  now: number,
): Plan {
  return expiresAt !== null && expiresAt <= now ? 'free' : plan;
}

export function canAddDocument(plan: Plan, documentCount: number): boolean {
  return plan !== 'free' || documentCount < FREE_DOCUMENT_LIMIT;
}
