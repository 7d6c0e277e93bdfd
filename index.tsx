// The entry point on phones and tablets.
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { Root } from './src/Root';
import { createDeviceServices } from './src/services/device';

const services = createDeviceServices();

function App(): ReactElement {
  return <Root services={services} />;
}

registerRootComponent(App);
