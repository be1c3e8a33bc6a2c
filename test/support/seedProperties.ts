import fc from "fast-check";

// A fixed default seed makes every run repeatable; PROPERTY_SEED explores other cases.
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 20270107) });
