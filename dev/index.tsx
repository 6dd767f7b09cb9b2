import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { browserAdapters } from './stand-ins/browserAdapters';
import { deviceSettings } from './stand-ins/device';
import { applyFontScale } from './stand-ins/fontScale';

applyFontScale(deviceSettings.fontScale);
registerRootComponent(() => <App adapters={browserAdapters} />);
