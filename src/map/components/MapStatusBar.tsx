import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

/** Satellite imagery is dark in both themes. Otherwise the app's status bar style applies. */
export function MapStatusBar({ isOverSatellite }: { isOverSatellite: boolean }) {
  const isFocused = useIsFocused();
  return isFocused && isOverSatellite ? <StatusBar style="light" /> : null;
}
