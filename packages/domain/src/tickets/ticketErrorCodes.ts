export const HTTP_STATUS_BY_TICKET_ERROR_CODE = {
  install_secret_mismatch: 403,
  install_mismatch: 403,

  fares_unavailable: 409,
  fare_not_found: 404,
  same_station: 400,
  date_in_past: 400,
  quote_not_found: 404,
  quote_not_owned: 403,
  quote_expired: 410,

  payment_unavailable: 409,
  payment_declined: 402,
  payment_pending: 409,

  ticket_not_found: 404,
  ticket_not_owned: 403,
  invalid_barcode: 400,
  ticket_pending: 409,
  ticket_not_yet_valid: 409,
  ticket_expired: 409,
  ticket_already_used: 409,
  ticket_refunded: 409,
} as const;
