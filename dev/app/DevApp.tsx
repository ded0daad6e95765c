import './preview.css';

import type { ReactElement } from 'react';

import { App } from '~/App';

import { createDevServices } from './createDevServices';
import { DevMenu } from './DevMenu';
import { NotificationBanners } from './NotificationBanners';

const services = createDevServices();

export function DevApp(): ReactElement {
  return (
    <App services={services}>
      <DevMenu />
      <NotificationBanners />
    </App>
  );
}
