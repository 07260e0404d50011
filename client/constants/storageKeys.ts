// Keys with these prefixes survive a 401, for the same user.
export const DRAFT_KEY_PREFIX = 'draft:';
export const PREFERENCE_KEY_PREFIX = 'preference:';

export const OVERDUE_SUMMARY_KEY = `${PREFERENCE_KEY_PREFIX}hasOverdueSummary`;
export const TRENDS_HORSE_KEY = `${PREFERENCE_KEY_PREFIX}trendsHorseId`;
