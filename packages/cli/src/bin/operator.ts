import { Command } from "commander";

import { createClientCommand, revokeClientCommand } from "../operator/clientCommands";
import {
  endDisruptionCommand,
  listDisruptionsCommand,
  publishDisruptionCommand,
  publishDisruptionsCommand,
} from "../operator/disruptionCommands";
import { publishFeedCommand } from "../operator/publishFeedCommand";
import { searchLinesCommand, searchStopsCommand } from "../operator/searchCommands";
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
  .addCommand(searchStopsCommand)
  .addCommand(createSigningKeyCommand)
  .addCommand(verifyTicketCommand)
  .addCommand(redeemTicketCommand)
  .addCommand(refundTicketCommand);

await runProgram(program);
