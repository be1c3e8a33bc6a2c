/** A wall-clock value in the region's time zone, whatever the zone of the device. */
export interface RegionalDateTime {
  /** `YYYY-MM-DD` */
  date: string;
  /** `HH:mm` */
  time: string;
}

/** The picker is open for as long as it is mounted. */
export interface DateTimePickerProps {
  label: string;
  mode: "date" | "time" | "datetime";
  value: RegionalDateTime;
  /** Inclusive `YYYY-MM-DD` bounds. */
  minDate?: string;
  maxDate?: string;
  onConfirm: (value: RegionalDateTime) => void;
  onCancel: () => void;
}
