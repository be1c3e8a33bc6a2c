import { Command } from "commander";

import { createClientCommand, revokeClientCommand } from "../operator/clientCommands";
import { OperatorError } from "../operator/OperatorError";
import { publishFeedCommand } from "../operator/publishFeedCommand";
import {
  createSigningKeyCommand,
  redeemTicketCommand,
  refundTicketCommand,
  verifyTicketCommand,
} from "../operator/ticketCommands";

const program = new Command("npm run operator --")
  .description("Manage a deployed service.")
  .addCommand(createClientCommand)
  .addCommand(revokeClientCommand)
  .addCommand(publishFeedCommand)
  .addCommand(createSigningKeyCommand)
  .addCommand(verifyTicketCommand)
  .addCommand(redeemTicketCommand)
  .addCommand(refundTicketCommand);

try {
  await program.parseAsync();
} catch (error) {
  // File system and Admin SDK errors have a `code`, and a message that names the cause.
  if (!(error instanceof OperatorError || (error instanceof Error && "code" in error))) throw error;
  program.error(`error: ${error.message}`);
}
