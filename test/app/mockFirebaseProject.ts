import { parseFunctionRequest } from "./parseFunctionRequest";

type CallFunction = (name: string, input: unknown) => Promise<{ status: number; body: unknown }>;

const encodeJwtPart = (value: object) => Buffer.from(JSON.stringify(value)).toString("base64url");
const ID_TOKEN = `${encodeJwtPart({ alg: "none" })}.${encodeJwtPart({ iat: 1, exp: 3601 })}.`;

const AUTH_RESPONSES: Record<string, unknown> = {
  "/v1/accounts:signUp": {
    idToken: ID_TOKEN,
    refreshToken: "refresh",
    expiresIn: "3600",
    localId: "uid",
  },
  "/v1/accounts:lookup": { users: [{ localId: "uid" }] },
};

/** Replaces `fetch` with anonymous sign-in and the functions of the project `projectId`. */
export function mockFirebaseProject(projectId: string, callFunction: CallFunction) {
  async function getResult(url: URL, request: RequestInit) {
    if (url.host === "identitytoolkit.googleapis.com")
      return { status: 200, body: AUTH_RESPONSES[url.pathname] };
    if (url.origin !== `https://europe-west2-${projectId}.cloudfunctions.net`)
      throw new TypeError(`Unexpected origin ${url.origin}`);
    if (new Headers(request.headers).get("Authorization") !== `Bearer ${ID_TOKEN}`)
      return { status: 401, body: { code: "unauthenticated", message: "Invalid ID token" } };
    const { name, input } = parseFunctionRequest(url, request);
    return callFunction(name, input);
  }

  const fetchMock = jest.fn(async (url: string, request: RequestInit) => {
    const { status, body } = await getResult(new URL(url), request);
    return {
      status,
      ok: status === 200,
      headers: new Map(),
      json: async () => body,
      text: async () => JSON.stringify(body),
    };
  });
  Object.assign(globalThis, { fetch: fetchMock });
  return fetchMock;
}
