import {editPreferences} from 'data/redux/preferences/slice';

/** The fields of an article that each of `BLOCK_CASES` blocks. */
export const BLOCKED_FIELDS = {sourceId: 'tour-wire', topicIds: ['betting']};

export const BLOCK_CASES = [
  {
    target: 'source',
    action: editPreferences({type: 'blockSource', sourceId: 'tour-wire'}),
  },
  {
    target: 'topic',
    action: editPreferences({type: 'blockTopic', topicId: 'betting'}),
  },
];
