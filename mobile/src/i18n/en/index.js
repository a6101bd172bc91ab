import auth from './auth';
import bike from './bike';
import bookings from './bookings';
import checkins from './checkins';
import clubs from './clubs';
import common from './common';
import costs from './costs';
import fipe from './fipe';
import fuel from './fuel';
import garage from './garage';
import health from './health';
import identity from './identity';
import maintenance from './maintenance';
import media from './media';
import moderation from './moderation';
import notifications from './notifications';
import offline from './offline';
import operator from './operator';
import partnerQueue from './partnerQueue';
import partners from './partners';
import partnerSettings from './partnerSettings';
import passport from './passport';
import permissions from './permissions';
import reminders from './reminders';
import reports from './reports';
import rewards from './rewards';
import rides from './rides';
import settings from './settings';
import subscription from './subscription';
import trips from './trips';
import upgrades from './upgrades';
import validation from './validation';

export default {
  auth,
  bike,
  bookings,
  checkins,
  clubs,
  common,
  costs,
  fipe,
  fuel,
  garage,
  health,
  identity,
  maintenance,
  media,
  moderation,
  notifications,
  offline,
  operator,
  partnerQueue,
  partnerSettings,
  partners,
  passport,
  permissions,
  reminders,
  reports,
  rewards,
  rides,
  settings,
  subscription,
  trips,
  upgrades,
  validation,
};
