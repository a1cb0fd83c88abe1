// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export const inputLimits = {
  CodeVerificationRequest: {
    code: {maxLength: 6, minLength: 6},
    email: {maxLength: 254},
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
