import type { Schemas } from '@/api/types';

export type Guide = Schemas['GuideResponse'];
export type GuideSection = Schemas['GuideSection'];
export type GuideSource = Schemas['GuideSource'];
export type RescueNumber = Schemas['RescueNumber'];
