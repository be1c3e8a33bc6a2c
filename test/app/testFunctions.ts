import { buildTestQuote, buildTestTicket } from "../tickets/buildTestTicket";
import { buildDisruption } from "../updates/buildDisruption";
import { startSampleFunctions } from "./startSampleFunctions";

export const ticket = buildTestTicket();
export const disruption = buildDisruption();

const STAMP = { datasetVersion: "1", sample: true };

/** The responses of the functions that need Firestore. */
const STORED_BODIES = {
  ticket,
  registerInstall: {},
  updateSubscription: {},
  disruptions: { ...STAMP, disruptions: [disruption], reportedServiceTypes: ["cityBus"] },
};

let functions;

export async function callFunction(name, input) {
  if (name === "quote") {
    const { prices } = (await functions.call("fare", input)).body.fare;
    const quote = buildTestQuote({ amountMinor: prices[input.passenger][input.type] });
    return { status: 200, body: { ...STAMP, ...quote } };
  }
  return name in STORED_BODIES
    ? { status: 200, body: STORED_BODIES[name] }
    : functions.call(name, input);
}

export async function getResponseBody(name, input) {
  return (await callFunction(name, input)).body;
}

export async function findPlace(name) {
  return (await getResponseBody("places", { q: name })).places[0];
}

/** Registers the hooks that start and stop the process behind `callFunction`. */
export function setUpTestFunctions() {
  beforeAll(() => {
    functions = startSampleFunctions();
  });
  afterAll(() => functions.stop());
}
