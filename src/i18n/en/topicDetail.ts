export const topicDetail = {};
