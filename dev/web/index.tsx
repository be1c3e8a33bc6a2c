import "@expo/metro-runtime";
import "./page.css";
import { registerRootComponent } from "expo";
import { initializeApp } from "firebase/app";
import { browserLocalPersistence, initializeAuth } from "firebase/auth";

import { createApp } from "@/createApp";

import { connectToEmulators } from "../app/connectToEmulators";
import { FakePushGateway } from "../app/FakePushGateway";
import { RecordedPushReceiver } from "../app/RecordedPushReceiver";
import { testPaymentGateway, TestPaymentSheet } from "../app/TestPaymentSheet";
import { activateControlOnSpace } from "./activateControlOnSpace";
import { copyToClipboard } from "./copyToClipboard";
import { HtmlDateTimePicker } from "./HtmlDateTimePicker";
import { MapLibreView } from "./map/MapLibreView";
import { NotificationBanners } from "./notifications/NotificationBanners";
import { pageNotifications } from "./notifications/pageNotifications";
import { pageDisplay } from "./pageDisplay";

document.addEventListener("keydown", activateControlOnSpace);

registerRootComponent(
  createApp({
    backend: connectToEmulators((options) =>
      initializeAuth(initializeApp(options), { persistence: browserLocalPersistence }),
    ),
    DateTimePicker: HtmlDateTimePicker,
    MapView: MapLibreView,
    display: pageDisplay,
    shareText: copyToClipboard,
    requestExactAlarms: null,
    notifications: pageNotifications,
    paymentGateway: testPaymentGateway,
    pushGateway: new FakePushGateway(),
    overlays: [NotificationBanners, RecordedPushReceiver, TestPaymentSheet],
  }),
);
