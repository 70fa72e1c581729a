import { registerRootComponent } from 'expo';

import { createApp } from '@/createApp';

import { createBrowserServices } from './services/createBrowserServices';
import './compositing.css';

registerRootComponent(createApp(createBrowserServices()));
