import { type FirebaseOptions, initializeApp } from "firebase/app";
import {
  type Auth,
  getReactNativePersistence,
  initializeAuth,
  type Persistence,
  type ReactNativeAsyncStorage,
} from "firebase/auth";

import { deviceStorage } from "@/store/persistence/deviceStorage";

// The React Native build of firebase/auth exports this function, but its published types omit it.
declare module "firebase/auth" {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

/** Returns an `Auth` whose anonymous user survives a restart. */
export function createDeviceAuth(options: FirebaseOptions): Auth {
  return initializeAuth(initializeApp(options), {
    persistence: getReactNativePersistence(deviceStorage),
  });
}
