import {
  type EndpointName,
  FUNCTIONS_REGION,
  REQUEST_TIMEOUT_MS,
  SECOND_MS,
} from "@thonder/domain";
import type { Dataset } from "@thonder/transit";
import type { App } from "firebase-admin/app";
import { type Auth, getAuth } from "firebase-admin/auth";
import { type Firestore, getFirestore } from "firebase-admin/firestore";
import { type HttpsFunction, type HttpsOptions, onRequest } from "firebase-functions/https";
import { logger } from "firebase-functions/logger";

import type { Clock } from "../clock/clock";
import { createRequestListener } from "../http/createRequestListener";
import type { EndpointHandlers } from "../http/endpointHandler";
import type { Logger } from "../logging/logger";
import { createIdTokenVerifier } from "./createIdTokenVerifier";

/** Options of every function. `maxInstances` bounds the cost of abuse. */
export const BASE_FUNCTION_OPTIONS = {
  region: FUNCTIONS_REGION,
  memory: "512MiB",
  cpu: 1,
  concurrency: 40,
  maxInstances: 10,
} as const;

export interface PlatformDependencies {
  firebaseApp: App;
  clock: Clock;
  dataset: Dataset;
}

/** What each domain needs to declare its Cloud Functions. */
export interface FunctionContext {
  auth: Auth;
  firestore: Firestore;
  clock: Clock;
  dataset: Dataset;
  logger: Logger;
  /** Returns one HTTPS function per handler, under the same name. */
  defineEndpoints<Names extends EndpointName>(
    handlers: EndpointHandlers<Names>,
    options?: HttpsOptions,
  ): Record<Names, HttpsFunction>;
}

export function createFunctionContext({
  firebaseApp,
  clock,
  dataset,
}: PlatformDependencies): FunctionContext {
  const auth = getAuth(firebaseApp);
  const listenerDependencies = { clock, logger, verifyIdToken: createIdTokenVerifier(auth) };

  function defineEndpoints<Names extends EndpointName>(
    handlers: EndpointHandlers<Names>,
    options?: HttpsOptions,
  ): Record<Names, HttpsFunction> {
    const httpsOptions: HttpsOptions = {
      ...BASE_FUNCTION_OPTIONS,
      invoker: "public",
      timeoutSeconds: REQUEST_TIMEOUT_MS / SECOND_MS,
      ...options,
    };
    const entries = (Object.keys(handlers) as Names[]).map((name) => [
      name,
      onRequest(httpsOptions, createRequestListener(name, handlers[name], listenerDependencies)),
    ]);
    return Object.fromEntries(entries);
  }

  return { auth, firestore: getFirestore(firebaseApp), clock, dataset, logger, defineEndpoints };
}
