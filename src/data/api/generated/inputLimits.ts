// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export const inputLimits = {
  CodeVerificationRequest: {email: {maxLength: 254}},
  CreateCommentRequest: {body: {maxLength: 1000, minLength: 1}},
  CreatePostRequest: {
    body: {maxLength: 5000},
    imageUrls: {maxItems: 4, items: {maxLength: 500}},
    pollOptions: {
      maxItems: 6,
      minItems: 2,
      items: {maxLength: 60, minLength: 1},
    },
    title: {maxLength: 120, minLength: 5},
  },
  CreateReportRequest: {reason: {maxLength: 300, minLength: 1}},
  EditCommentRequest: {body: {maxLength: 1000, minLength: 1}},
  EditPostRequest: {
    body: {maxLength: 5000},
    imageUrls: {maxItems: 4, items: {maxLength: 500}},
    pollOptions: {
      maxItems: 6,
      minItems: 2,
      items: {maxLength: 60, minLength: 1},
    },
    title: {maxLength: 120, minLength: 5},
  },
  FeedbackRequest: {
    appVersion: {maxLength: 64, minLength: 1},
    message: {maxLength: 2000, minLength: 10},
    screenshotUrl: {maxLength: 500},
  },
  MatchBatchRequest: {
    matches: {
      maxItems: 200,
      items: {
        court: {maxLength: 60},
        sets: {maxItems: 5},
        statusNote: {maxLength: 60},
      },
    },
  },
  MatchRequest: {
    court: {maxLength: 60},
    sets: {maxItems: 5},
    statusNote: {maxLength: 60},
  },
  MatchResultRequest: {sets: {maxItems: 5}, statusNote: {maxLength: 60}},
  MatchUpdateRequest: {
    court: {maxLength: 60},
    sets: {maxItems: 5},
    statusNote: {maxLength: 60},
  },
  PlayerRequest: {name: {maxLength: 100}},
  PreferencesRequest: {
    blockedSourceIds: {maxItems: 200},
    blockedTopicIds: {maxItems: 200},
    followedTopicIds: {maxItems: 200},
  },
  ProfileUpdateRequest: {
    avatarUrl: {maxLength: 500},
    displayName: {maxLength: 24, minLength: 3},
  },
  RegisterPushTokenRequest: {
    followedPlayerIds: {maxItems: 200},
    timeZone: {maxLength: 64},
    token: {maxLength: 2048},
  },
  SideRequest: {players: {maxItems: 2, minItems: 1}},
  SignInCodeRequest: {email: {maxLength: 254}},
  TournamentRequest: {city: {maxLength: 60}, name: {maxLength: 100}},
  VerifyPurchaseRequest: {receipt: {maxLength: 16384, minLength: 1}},
};
