import { useSnapshot } from 'valtio';
import { z } from 'zod';

import { DEPTH_UNITS, type DepthUnit } from '@/geo/depth';
import { createPersistedState } from '@/storage/persistedState';

export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;

const settingsSchema = z.object({
  depthUnit: z.enum(DEPTH_UNITS),
  theme: z.enum(THEME_SETTINGS),
});

export type Settings = z.infer<typeof settingsSchema>;

export const settingsState = createPersistedState<Settings>({
  key: 'settings',
  version: 1,
  schema: settingsSchema,
  initialState: { depthUnit: 'm', theme: 'system' },
});

export function setDepthUnit(depthUnit: DepthUnit): void {
  settingsState.depthUnit = depthUnit;
}

export function setThemeSetting(theme: Settings['theme']): void {
  settingsState.theme = theme;
}

export function useSettings(): Readonly<Settings> {
  return useSnapshot(settingsState);
}

export function useDepthUnit(): DepthUnit {
  return useSettings().depthUnit;
}
