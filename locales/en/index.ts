import { activities } from './activities';
import { admin } from './admin';
import { common } from './common';
import { customers } from './customers';
import { dates } from './dates';
import { errors } from './errors';
import { feed } from './feed';
import { fields } from './fields';
import { history } from './history';
import { home } from './home';
import { imports } from './imports';
import { integrations } from './integrations';
import { labels } from './labels';
import { leads } from './leads';
import { more } from './more';
import { notifications } from './notifications';
import { opportunities } from './opportunities';
import { products } from './products';
import { reassignment } from './reassignment';
import { search } from './search';
import { session } from './session';
import { stages } from './stages';
import { sync } from './sync';
import { targets } from './targets';
import { territories } from './territories';
import { users } from './users';
import { visits } from './visits';

export const en = {
  activities,
  admin,
  common,
  customers,
  dates,
  errors,
  feed,
  fields,
  history,
  home,
  imports,
  integrations,
  labels,
  leads,
  more,
  notifications,
  opportunities,
  products,
  reassignment,
  search,
  session,
  stages,
  sync,
  targets,
  territories,
  users,
  visits,
};
