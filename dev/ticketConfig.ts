/** The Firestore collection in which the fake processor records its charges. */
export const FAKE_CHARGES_PATH = "dev/payments/charges";

/** The private key beside the dev functions bundle. The launcher generates it once. */
export const SIGNING_KEY_FILE_NAME = "ticket-key.pem";
