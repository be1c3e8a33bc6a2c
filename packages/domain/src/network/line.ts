import * as z from "zod";

/** The order is part of the dataset format, which stores indexes into this list. */
export const SERVICE_TYPES = [
  "cityBus",
  "rapidTransit",
  "regionalBus",
  "expressCoach",
  "nationalRail",
  "crossBorderRail",
] as const;
export const serviceTypeSchema = z.enum(SERVICE_TYPES);
export type ServiceType = z.infer<typeof serviceTypeSchema>;

export const TRANSIT_MODES = ["bus", "coach", "rail"] as const;
export const transitModeSchema = z.enum(TRANSIT_MODES);
export type TransitMode = z.infer<typeof transitModeSchema>;

export const TRANSIT_MODE_BY_SERVICE_TYPE: Record<ServiceType, TransitMode> = {
  cityBus: "bus",
  rapidTransit: "bus",
  regionalBus: "bus",
  expressCoach: "coach",
  nationalRail: "rail",
  crossBorderRail: "rail",
};

/** The id of a place, trip, line or vehicle. */
export const idSchema = z.string().min(1).max(256);

export const lineSchema = z.object({
  /** Identifies an operator and a line name, so it is stable across timetables. */
  lineId: idSchema,
  line: z.string(),
  operator: z.string(),
  serviceType: serviceTypeSchema,
  /** The feed's `#RRGGBB` colour. */
  lineColour: z.string().nullable(),
});
export type Line = z.infer<typeof lineSchema>;
