import "@/adapters/intlPolyfills";
import { registerRootComponent } from "expo";

import { createDeviceAuth } from "@/adapters/createDeviceAuth";
import { deviceServices } from "@/adapters/deviceServices";
import { createApp } from "@/createApp";

import { connectToEmulators } from "../app/connectToEmulators";
import { FakePushGateway } from "../app/FakePushGateway";
import { RecordedPushReceiver } from "../app/RecordedPushReceiver";
import { testPaymentGateway, TestPaymentSheet } from "../app/TestPaymentSheet";

registerRootComponent(
  createApp({
    ...deviceServices,
    backend: connectToEmulators(createDeviceAuth),
    paymentGateway: testPaymentGateway,
    pushGateway: new FakePushGateway(),
    overlays: [RecordedPushReceiver, TestPaymentSheet],
  }),
);
