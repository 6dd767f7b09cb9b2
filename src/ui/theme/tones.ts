import type { ColorName } from '@/ui/theme/tokens';

export type Tone = 'neutral' | 'accent' | 'success' | 'caution' | 'danger';

export interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

export const toneColors: Record<Tone, ColorPair> = {
  neutral: { foreground: 'textPrimary', background: 'fill' },
  accent: { foreground: 'accent', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  caution: { foreground: 'caution', background: 'cautionTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
};
