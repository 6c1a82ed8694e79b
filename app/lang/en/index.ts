import { account } from './account';
import { catalog } from './catalog';
import { checkout } from './checkout';
import { common } from './common';
import { devices } from './devices';
import { errors } from './errors';
import { imports } from './imports';
import { marketing } from './marketing';
import { members } from './members';
import { orders } from './orders';
import { payment } from './payment';
import { receipt } from './receipt';
import { reports } from './reports';

export const en = {
  account,
  catalog,
  checkout,
  common,
  devices,
  errors,
  imports,
  marketing,
  members,
  orders,
  payment,
  receipt,
  reports,
};
