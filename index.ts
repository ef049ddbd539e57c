import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createNativeDevice } from '@/native/device';
import { App } from '@/root';

const device = createNativeDevice();

registerRootComponent(() => createElement(App, { device }));
