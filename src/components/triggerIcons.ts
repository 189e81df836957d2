import type { Trigger } from '../types/alarm';
import type { IconName } from './Icon';

export const TRIGGER_ICONS: Record<Trigger, IconName> = {
  motion: 'hand',
  carry: 'shoe-prints',
  charger: 'plug',
  screen: 'mobile-screen',
  sim: 'sim-card',
  earphones: 'headphones',
  airplane: 'plane',
  pocket: 'person-walking',
};
