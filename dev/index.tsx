import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { browserAdapters } from './stand-ins/browserAdapters';

registerRootComponent(() => <App adapters={browserAdapters} />);
