import { account } from './account';
import { analytics } from './analytics';
import { auth } from './auth';
import { balances } from './balances';
import { billing } from './billing';
import { business } from './business';
import { businessPage } from './businessPage';
import { card } from './card';
import { common } from './common';
import { counter } from './counter';
import { customers } from './customers';
import { discover } from './discover';
import { events } from './events';
import { notifications } from './notifications';
import { privacy } from './privacy';
import { programme } from './programme';
import { reviews } from './reviews';
import { rewards } from './rewards';
import { staff } from './staff';

export const en = {
  account,
  analytics,
  auth,
  balances,
  billing,
  business,
  businessPage,
  card,
  common,
  counter,
  customers,
  discover,
  events,
  notifications,
  privacy,
  programme,
  reviews,
  rewards,
  staff,
};
