import { Command } from "commander";

import { createClientCommand, revokeClientCommand } from "../operator/clientCommands";
import {
  endDisruptionCommand,
  listDisruptionsCommand,
  publishDisruptionCommand,
  publishDisruptionsCommand,
  searchLinesCommand,
} from "../operator/disruptionCommands";
import { publishFeedCommand } from "../operator/publishFeedCommand";
import {
  createSigningKeyCommand,
  redeemTicketCommand,
  refundTicketCommand,
  verifyTicketCommand,
} from "../operator/ticketCommands";
import { runProgram } from "../runProgram";

const program = new Command("npm run operator --")
  .description("Manage a deployed service.")
  .addCommand(createClientCommand)
  .addCommand(revokeClientCommand)
  .addCommand(publishFeedCommand)
  .addCommand(publishDisruptionCommand)
  .addCommand(publishDisruptionsCommand)
  .addCommand(endDisruptionCommand)
  .addCommand(listDisruptionsCommand)
  .addCommand(searchLinesCommand)
  .addCommand(createSigningKeyCommand)
  .addCommand(verifyTicketCommand)
  .addCommand(redeemTicketCommand)
  .addCommand(refundTicketCommand);

await runProgram(program);
