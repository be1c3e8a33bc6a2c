import { PASSENGER_CLASSES, TICKET_TYPES } from "@thonder/domain";
import fc from "fast-check";
import { expect, it } from "vitest";

import fixture from "../../../../test/fixtures/barcode.v1.json";
import { buildTestTicket } from "../../../../test/tickets/buildTestTicket";
import { signBarcode, verifyBarcode } from "./barcode";
import { generateSigningKeyPair, parsePrivateKey, parsePublicKey } from "./signingKey";

const [currentPair, otherPair] = [generateSigningKeyPair(), generateSigningKeyPair()];
const privateKey = parsePrivateKey(currentPair.privateKey);
const [publicKey, otherPublicKey] = [currentPair, otherPair].map((pair) =>
  parsePublicKey(pair.publicKey),
);
const payload = signBarcode(buildTestTicket(), privateKey);
const invalidBarcodeError = expect.objectContaining({ code: "invalid_barcode" });

it("round-trips any ticket, whatever characters its station ids hold", () => {
  const stationId = fc.oneof(fc.string(), fc.string({ unit: "grapheme" }));
  const fieldsArbitrary = fc.record({
    type: fc.constantFrom(...TICKET_TYPES),
    passenger: fc.constantFrom(...PASSENGER_CLASSES),
    sample: fc.boolean(),
    amountMinor: fc.integer({ min: 1, max: 100_000 }),
    originStationId: stationId,
    destStationId: stationId,
  });
  fc.assert(
    fc.property(fieldsArbitrary, (fields) => {
      const ticket = buildTestTicket(fields);
      const { orderRef, validFrom, validTo } = ticket;
      expect(verifyBarcode(signBarcode(ticket, privateKey), [otherPublicKey, publicKey])).toEqual({
        ...fields,
        orderRef,
        validFrom,
        validTo,
      });
    }),
  );
});

it("refuses a payload with any character replaced, inserted or deleted", () => {
  fc.assert(
    fc.property(
      fc.nat(payload.length),
      fc.nat(1),
      fc.string({ maxLength: 1 }),
      (index, deleteCount, text) => {
        const alteredPayload = payload.slice(0, index) + text + payload.slice(index + deleteCount);
        fc.pre(alteredPayload !== payload);
        expect(() => verifyBarcode(alteredPayload, [publicKey])).toThrow(invalidBarcodeError);
      },
    ),
    { numRuns: 500 },
  );
});

it("refuses a payload that an unknown key signed", () => {
  expect(() => verifyBarcode(payload, [otherPublicKey])).toThrow(invalidBarcodeError);
});

it("verifies a stored version 1 payload", () => {
  expect(verifyBarcode(fixture.payload, [parsePublicKey(fixture.publicKey)])).toEqual(
    fixture.content,
  );
});
