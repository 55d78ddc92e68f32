import account from './account.json';
import auth from './auth.json';
import chat from './chat.json';
import common from './common.json';
import countries from './countries.json';
import discover from './discover.json';
import errors from './errors.json';
import legal from './legal.json';
import likes from './likes.json';
import match from './match.json';
import member from './member.json';
import onboarding from './onboarding.json';
import options from './options.json';
import photos from './photos.json';
import plans from './plans.json';
import privacy from './privacy.json';
import profile from './profile.json';
import safety from './safety.json';
import shell from './shell.json';
import staff from './staff.json';
import time from './time.json';
import verification from './verification.json';

export const en = {
  account,
  auth,
  chat,
  common,
  countries,
  discover,
  errors,
  legal,
  likes,
  match,
  member,
  onboarding,
  options,
  photos,
  plans,
  privacy,
  profile,
  safety,
  shell,
  staff,
  time,
  verification,
};
