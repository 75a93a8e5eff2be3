// Dry limits are Canada's grade limits (C.R.C., c. 890). Test weights follow the Government of
// Alberta's bushel-to-tonne table.
export const GRAIN_SUGGESTIONS = [
  { name: 'rye', defaultTestWeight: 56, dryLimitPct: 14 },
  { name: 'flax', defaultTestWeight: 56, dryLimitPct: 10 },
  { name: 'peas', defaultTestWeight: 60, dryLimitPct: 16 },
  { name: 'faba beans', defaultTestWeight: 60, dryLimitPct: 16 },
  { name: 'mustard', defaultTestWeight: 50, dryLimitPct: 9.5 },
  { name: 'canary seed', defaultTestWeight: 50, dryLimitPct: 13 },
  { name: 'sunflower', defaultTestWeight: 30, dryLimitPct: 9.5 },
  { name: 'triticale', defaultTestWeight: 52, dryLimitPct: 14 },
  { name: 'buckwheat', defaultTestWeight: 48, dryLimitPct: 16 },
]
