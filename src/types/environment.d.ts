/** The variables that Metro inlines. Only the entry points read them. */
declare namespace NodeJS {
  interface ProcessEnv {
    /** metro.config.js derives it from `API_BASE_URL`, or from the development stack's address. */
    EXPO_PUBLIC_API_BASE_URL: string;
  }
}
