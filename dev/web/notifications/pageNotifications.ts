import { SECOND_MS } from "@thonder/domain";
import { create } from "zustand";

import type { LocalNotification, LocalNotifications } from "@/services/localNotifications";
import { getNowMs } from "@/store/clockStore";

export const useBannerStore = create<{ banners: LocalNotification[] }>(() => ({ banners: [] }));

const timersById = new Map<string, ReturnType<typeof setInterval>>();
const tapListeners = new Set<(href: string) => void>();

export function removeBanner(id: string): void {
  clearInterval(timersById.get(id));
  timersById.delete(id);
  useBannerStore.setState(({ banners }) => ({
    banners: banners.filter((banner) => banner.id !== id),
  }));
}

export function openBanner({ id, href }: LocalNotification): void {
  removeBanner(id);
  for (const listener of tapListeners) listener(href);
}

function showBanner(notification: LocalNotification): void {
  removeBanner(notification.id);
  useBannerStore.setState(({ banners }) => ({ banners: [notification, ...banners] }));
}

/** Draws notifications inside the page, so it needs no permission and forgets them on reload. */
export const pageNotifications: LocalNotifications = {
  getPermission: async () => "granted",
  requestPermission: async () => "granted",
  show: async (notification) => showBanner(notification),
  async schedule(notification, atMs) {
    removeBanner(notification.id);
    // `setTimeout` overflows beyond 24 days, and a journey may be 60 days ahead.
    const timer = setInterval(() => {
      if (getNowMs() >= atMs) showBanner(notification);
    }, SECOND_MS);
    timersById.set(notification.id, timer);
  },
  cancel: async (id) => removeBanner(id),
  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },
};
