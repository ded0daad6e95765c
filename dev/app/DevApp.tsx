import './preview.css';

import type { ReactElement } from 'react';

import { App } from '~/App';

import { createDevServices } from './createDevServices';
import { DevMenu } from './DevMenu';
import { NotificationBanners } from './NotificationBanners';
import { ReconnectOnRefusal } from './ReconnectOnRefusal';

const services = createDevServices();

export function DevApp(): ReactElement {
  return (
    <App services={services}>
      <DevMenu />
      <NotificationBanners />
      <ReconnectOnRefusal />
    </App>
  );
}
