import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from '@/App';
import { createNativeAdapters } from '@/platform/native/createNativeAdapters';

void preventAutoHideAsync();

const adapters = createNativeAdapters();

registerRootComponent(() => <App adapters={adapters} />);
