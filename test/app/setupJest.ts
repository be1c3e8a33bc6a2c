import "react-native-gesture-handler/jestSetup";
import { mockFunctions } from "./mockFunctions";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
// Expo Router's testing library installs Reanimated's mock, in which these hooks are missing or incomplete.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => false,
  useComposedEventHandler: () => () => {},
  useAnimatedRef: () => Object.assign(() => {}, { current: null }),
}));

beforeEach(() => mockFunctions());
