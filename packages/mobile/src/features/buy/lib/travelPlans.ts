/** The number of one-way trips on each day of travel. */
export const DAILY_TRIP_COUNTS_BY_PLAN = {
  oneWay: [1],
  sameDayReturn: [2],
  laterReturn: [1, 1],
  twoDays: [2, 2],
  threeDays: [2, 2, 2],
} as const;

export type TravelPlan = keyof typeof DAILY_TRIP_COUNTS_BY_PLAN;
export const TRAVEL_PLANS = Object.keys(DAILY_TRIP_COUNTS_BY_PLAN) as TravelPlan[];
