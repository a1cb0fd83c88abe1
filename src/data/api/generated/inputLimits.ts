// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export const inputLimits = {
  CodeVerificationRequest: {
    code: {maxLength: 6, minLength: 6},
    email: {maxLength: 254},
  },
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
  RegisterPushTokenRequest: {
    followedPlayerIds: {maxItems: 200},
    timeZone: {maxLength: 64},
    token: {maxLength: 2048},
  },
  SignInCodeRequest: {email: {maxLength: 254}},
  VerifyPurchaseRequest: {receipt: {maxLength: 16384, minLength: 1}},
};
