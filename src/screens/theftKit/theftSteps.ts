const FIND_HUB_URL = 'https://android.com/find';

const PREPARATION_SECTION = {
  id: 'preparation',
  steps: [{ id: 'enableRemoteLock', url: FIND_HUB_URL }],
} as const;

/** In order. Locking and locating precede the SIM block, which ends the phone's mobile data. */
export const AFTER_THEFT_SECTIONS = [
  {
    id: 'afterTheft',
    steps: [
      { id: 'lockPhone', url: 'https://android.com/lock' },
      { id: 'findPhone', url: FIND_HUB_URL },
      { id: 'blockSim', url: null },
      { id: 'reportToPolice', url: null },
      { id: 'replaceSim', url: null },
    ],
  },
  {
    id: 'india',
    steps: [
      { id: 'blockImei', url: 'https://sancharsaathi.gov.in' },
      { id: 'reportFraud', url: 'https://cybercrime.gov.in' },
    ],
  },
] as const;

/** Step IDs are stored in `stepsDone`, so they must not be renamed. */
export const THEFT_SECTIONS = [PREPARATION_SECTION, ...AFTER_THEFT_SECTIONS];

export type TheftSection = (typeof THEFT_SECTIONS)[number];
export type TheftStep = TheftSection['steps'][number];
