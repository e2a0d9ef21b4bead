/** Passes, by the days that they add. The server's settings price them. */
export const PLAN_DAYS = { 'days-30': 30, 'days-90': 90, 'days-365': 365 } as const;

export type PlanId = keyof typeof PLAN_DAYS;

export const PLAN_IDS = Object.keys(PLAN_DAYS) as [PlanId, ...PlanId[]];
