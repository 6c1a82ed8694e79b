import { accountErrors } from './account';
import { catalogErrors } from './catalog';
import { importsErrors } from './imports';
import { marketingErrors } from './marketing';
import { membersErrors } from './members';
import { ordersErrors } from './orders';
import { paymentErrors } from './payment';
import { reportsErrors } from './reports';

/** Keyed by the server's error code. */
export const errors = {
  ...accountErrors,
  ...catalogErrors,
  ...importsErrors,
  ...marketingErrors,
  ...membersErrors,
  ...ordersErrors,
  ...paymentErrors,
  ...reportsErrors,
};
