export function buildPlace(name: string, overrides = {}) {
  return {
    id: `test:${name}`,
    kind: "stop",
    name,
    lat: 54.6,
    lon: -5.93,
    operatorCodes: [],
    stepFree: null,
    ...overrides,
  };
}
