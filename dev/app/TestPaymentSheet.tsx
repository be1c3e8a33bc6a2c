import { formatPrice } from "@thonder/domain";
import { type ReactNode, useSyncExternalStore } from "react";

import { BottomSheet, Button, Chip, Column, Row, Text } from "@/components/ui";
import { ticketStrings } from "@/lib/ticketStrings";

import { FakePaymentGateway } from "../../test/fakes/FakePaymentGateway";
import { TEST_PAYMENT_TOKENS } from "../../test/fakes/testPaymentTokens";

export const testPaymentGateway = new FakePaymentGateway();

/** Stands in for the device's payment sheet whenever `testPaymentGateway` has a request. */
export function TestPaymentSheet(): ReactNode {
  const request = useSyncExternalStore(testPaymentGateway.subscribe, testPaymentGateway.getRequest);
  if (request === null) return null;
  const { quote, respond, cancel } = request;
  return (
    <BottomSheet title="Test payment" onClose={cancel}>
      <Row>
        <Column fill>
          <Text variant="bodyStrong">{ticketStrings.product(quote)}</Text>
          <Text variant="caption" color="textSecondary">
            {ticketStrings.route(quote)}
          </Text>
        </Column>
        <Text variant="display" tabular>
          {formatPrice(quote.amountMinor)}
        </Text>
      </Row>
      <Button label="Approve" onPress={() => respond(TEST_PAYMENT_TOKENS.approved)} />
      <Text variant="caption" color="textSecondary" align="center">
        No money moves. You can also try a fault:
      </Text>
      <Row wrap justify="center">
        <Chip role="button" label="Decline" onPress={() => respond(TEST_PAYMENT_TOKENS.declined)} />
        <Chip role="button" label="Time out" onPress={() => respond(TEST_PAYMENT_TOKENS.timeout)} />
        <Chip
          role="button"
          label="Slow issuer"
          onPress={() => respond(TEST_PAYMENT_TOKENS.slowIssuer)}
        />
      </Row>
    </BottomSheet>
  );
}
