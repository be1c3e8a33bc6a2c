import { Linking } from "react-native";

import { showToast } from "@/store/toastStore";

import { strings } from "./strings";

export function openWebPage(url: string): void {
  Linking.openURL(url).catch(() => showToast({ message: strings.linkFailed }));
}
