import { ADMINS } from '../../../../domain/roles';

const page = (name) => ({ path: `rules/${name}`, roles: ADMINS });

export default {
  load: () => import('./screens'),
  screens: {
    Rules: { path: 'rules', roles: ADMINS, icon: 'options', tone: 'blue' },
    Sources: page('sources'),
    RatingRules: page('rating'),
    FollowUpRules: page('follow-up'),
    DispatchRules: page('dispatch'),
    TagKeywords: page('tags'),
    LostReasons: page('lost-reasons'),
    Settings: page('settings'),
    RuleChanges: page('history'),
  },
};
