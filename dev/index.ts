import { registerRootComponent } from 'expo';

import { createApp } from '@/createApp';

import { createBrowserServices } from './services/createBrowserServices';

registerRootComponent(createApp(createBrowserServices()));
