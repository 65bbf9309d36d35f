import { registerRootComponent } from 'expo';
import { createElement, type ReactNode } from 'react';
import { devicePorts } from '@/native';
import { App } from '@/shell/App';

function PhoneApp(): ReactNode {
  return createElement(App, { ports: devicePorts });
}

registerRootComponent(PhoneApp);
