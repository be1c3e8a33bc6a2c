import type { PushGateway } from "@/services/PushGateway";

export const FAKE_PUSH_TOKEN = "fake-push-token";

/** Returns a fixed token and records each call. */
export class FakePushGateway implements PushGateway {
  readonly calls: ({ method: "register" } | { method: "unregister"; token: string })[] = [];

  async register(): Promise<string> {
    this.calls.push({ method: "register" });
    return FAKE_PUSH_TOKEN;
  }

  async unregister(token: string): Promise<void> {
    this.calls.push({ method: "unregister", token });
  }
}
