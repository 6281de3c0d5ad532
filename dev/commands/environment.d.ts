/** Expo's declarations give an undeclared environment variable the type `any`. */
declare namespace NodeJS {
  interface ProcessEnv {
    HOST?: string;
  }
}
