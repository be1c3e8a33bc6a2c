import { formatSchemaError } from "@thonder/domain";
import type { DocumentSnapshot } from "firebase-admin/firestore";
import type { z } from "zod";

import { ServerError } from "../logging/ServerError";

export function parseDocument<Value>(snapshot: DocumentSnapshot, schema: z.ZodType<Value>): Value {
  const { data, error } = schema.safeParse(snapshot.data());
  if (error)
    throw new ServerError(`document ${snapshot.ref.path} is invalid: ${formatSchemaError(error)}`);
  return data;
}
