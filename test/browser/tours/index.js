import * as alarmTours from './alarmTours.js';
import * as failureTours from './failureTours.js';
import * as givingTours from './givingTours.js';
import * as proofTours from './proofTours.js';

/**
 * Together the tours visit every screen and state, for the screenshots and the
 * accessibility tests. Each starts on First run, takes `{app, partner, capture}`
 * and calls `capture(name)` in each state.
 */
export const TOURS = {
  ...alarmTours,
  ...proofTours,
  ...givingTours,
  ...failureTours,
};

export const TOUR_START_TIME = '2027-01-14T21:33:00Z';
export const BROWSER_LOCALES = { en: 'en-IE', tr: 'tr-TR', ar: 'ar-EG' };
