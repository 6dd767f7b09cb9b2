import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** Passes the route parameter `name` to `onValue`, then clears it so that a link can repeat. */
export function useRouteParameter(name: string, onValue: (value: string) => void): void {
  const value = useLocalSearchParams()[name];
  const navigation = useNavigation<{ setParams(params: Record<string, undefined>): void }>();
  const handleValue = useEffectEvent(onValue);

  useEffect(() => {
    if (typeof value !== 'string' || value === '') return;
    handleValue(value);
    navigation.setParams({ [name]: undefined });
  }, [name, value, navigation]);
}
