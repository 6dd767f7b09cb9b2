export * from '@/geo/compass';
export * from '@/geo/depth';
export * from '@/geo/distance';
export * from '@/geo/formatCoordinates';
export * from '@/geo/parseCoordinates';
export * from '@/geo/position';
