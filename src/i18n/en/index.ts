import {account} from './account';
import {ads} from './ads';
import {common} from './common';
import {community} from './community';
import {digest} from './digest';
import {moderation} from './moderation';
import {news} from './news';
import {notifications} from './notifications';
import {onboarding} from './onboarding';
import {profile} from './profile';
import {scores} from './scores';
import {search} from './search';
import {settings} from './settings';
import {signIn} from './signIn';
import {tags} from './tags';
import {topicDetail} from './topicDetail';
import {topics} from './topics';
import {videos} from './videos';
import {widget} from './widget';

export const en = {
  account,
  ads,
  common,
  community,
  digest,
  moderation,
  news,
  notifications,
  onboarding,
  profile,
  scores,
  search,
  settings,
  signIn,
  tags,
  topicDetail,
  topics,
  videos,
  widget,
};
