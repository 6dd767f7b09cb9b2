import type { Tone } from '@/ui';

export interface WindThreshold {
  windKn: number;
  gustKn: number;
}

export const BREEZE: WindThreshold = { windKn: 10, gustKn: 15 };
export const STRONG_WIND: WindThreshold = { windKn: 22, gustKn: 28 };
export const GALE: WindThreshold = { windKn: 34, gustKn: 34 };
const FRESH_WIND_KN = 17;

/** Compares whole knots, so that a result never contradicts the figure on the screen. */
export function isAtLeast(speedKn: number | null, thresholdKn: number): boolean {
  return speedKn !== null && Math.round(speedKn) >= thresholdKn;
}

export function getWindTone(windKn: number | null): Tone {
  if (isAtLeast(windKn, STRONG_WIND.windKn)) return 'danger';
  if (isAtLeast(windKn, FRESH_WIND_KN)) return 'caution';
  return isAtLeast(windKn, BREEZE.windKn) ? 'success' : 'neutral';
}
