const FIND_HUB_URL = 'https://android.com/find';

/**
 * In order. Locking and locating precede the SIM block, which ends the phone's mobile data.
 * Step IDs are stored in `stepsDone`, so they must not be renamed.
 */
export const THEFT_SECTIONS = [
  { id: 'preparation', steps: [{ id: 'enableRemoteLock', url: FIND_HUB_URL }] },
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

export type TheftSection = (typeof THEFT_SECTIONS)[number];
export type TheftStep = TheftSection['steps'][number];
