import { useLocalSearchParams } from 'expo-router';

/** Returns the address typed on the sign-in screen that this one replaced. */
export function useInitialEmail(): string {
  const { email } = useLocalSearchParams();
  return typeof email === 'string' ? email : '';
}
