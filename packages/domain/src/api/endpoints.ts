import type * as z from "zod";

import { assistanceEndpoints } from "../assistance/assistanceEndpoints";
import { liveEndpoints } from "../live/liveEndpoints";
import { networkEndpoints } from "../network/networkEndpoints";
import { placeEndpoints } from "../places/placeEndpoints";
import { planEndpoints } from "../planning/planEndpoints";
import { ticketEndpoints } from "../tickets/ticketEndpoints";
import { updateEndpoints } from "../updates/updateEndpoints";

/** The contract between the app and the functions, keyed by function name. */
export const endpoints = {
  ...assistanceEndpoints,
  ...liveEndpoints,
  ...networkEndpoints,
  ...placeEndpoints,
  ...planEndpoints,
  ...ticketEndpoints,
  ...updateEndpoints,
};

type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;
/** The request as a client writes it. */
export type EndpointInput<Name extends EndpointName> = z.input<Endpoints[Name]["request"]>;
/** The request as a handler receives it, with defaults applied. */
export type EndpointRequest<Name extends EndpointName> = z.output<Endpoints[Name]["request"]>;
export type EndpointResponse<Name extends EndpointName> = z.output<Endpoints[Name]["response"]>;
