import { useImperativeHandle } from "react";
import { View } from "react-native";

/** Replaces the native views with plain ones that keep their props and record their commands. */
export const nativeCommands = {
  animateCamera: jest.fn(),
  setCamera: jest.fn(),
  getCamera: jest.fn(),
  setCoordinates: jest.fn(),
};

export const PROVIDER_GOOGLE = "google";

function createNativeView(testID) {
  return function NativeView({ ref, ...props }) {
    useImperativeHandle(ref, () => nativeCommands);
    return <View {...props} testID={testID} />;
  };
}

export const Marker = createNativeView("marker");
export const Polyline = createNativeView("polyline");
export default createNativeView("google-map");
