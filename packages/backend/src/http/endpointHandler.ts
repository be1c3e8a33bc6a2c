import type { EndpointName, EndpointRequest, EndpointResponse } from "@thonder/domain";

export interface Caller {
  uid: string;
  /** The verified ID token's claims, custom claims included. */
  claims: Readonly<Record<string, unknown>>;
}

export interface RequestContext {
  caller: Caller;
  /** The time at which the request arrived. */
  nowMs: number;
}

/** Answers a validated request, or throws an `ApiError` to refuse it. */
export type EndpointHandler<Name extends EndpointName> = (
  request: EndpointRequest<Name>,
  context: RequestContext,
) => EndpointResponse<Name> | Promise<EndpointResponse<Name>>;

export type EndpointHandlers<Names extends EndpointName> = {
  [Name in Names]: EndpointHandler<Name>;
};
