import { registerRootComponent } from 'expo';

import { createApp } from '@/createApp';
import { createDeviceServices } from '@/device/createDeviceServices';

registerRootComponent(createApp(createDeviceServices()));
