import activity from './activity.json';
import attendant from './attendant.json';
import auth from './auth.json';
import common from './common.json';
import fleets from './fleets.json';
import passCodes from './passCodes.json';
import manager from './manager.json';
import passes from './passes.json';
import profile from './profile.json';
import purchases from './purchases.json';
import refusals from './refusals.json';
import security from './security.json';
import stations from './stations.json';
import support from './support.json';
import transfers from './transfers.json';

export const en = {
  activity,
  attendant,
  auth,
  common,
  fleets,
  passCodes,
  manager,
  passes,
  profile,
  purchases,
  refusals,
  security,
  stations,
  support,
  transfers,
};
