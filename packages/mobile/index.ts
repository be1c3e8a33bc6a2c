import "@/adapters/intlPolyfills";
import { FUNCTIONS_REGION } from "@thonder/domain";
import { registerRootComponent } from "expo";

import { createDeviceAuth } from "@/adapters/createDeviceAuth";
import { createFirebaseConnection } from "@/adapters/createFirebaseConnection";
import { deviceServices } from "@/adapters/deviceServices";
import { noVendorPushGateway } from "@/adapters/noVendorPushGateway";
import { readFirebaseConfig } from "@/config/readFirebaseConfig";
import { createApp } from "@/createApp";

const firebaseConfig = readFirebaseConfig();

registerRootComponent(
  createApp({
    ...deviceServices,
    backend: createFirebaseConnection(
      createDeviceAuth(firebaseConfig),
      `https://${FUNCTIONS_REGION}-${firebaseConfig.projectId}.cloudfunctions.net`,
    ),
    paymentGateway: null,
    pushGateway: noVendorPushGateway,
  }),
);
