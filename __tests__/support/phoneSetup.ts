// Each test starts the app anew, with its own copy of React, and cleans up after it.
process.env.RNTL_SKIP_AUTO_CLEANUP = "true";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/src/mock"),
  useReducedMotion: () => false,
}));
jest.mock("react-native-safe-area-context", () => jest.requireActual("react-native-safe-area-context/jest/mock").default);
jest.mock("react-native-keyboard-controller", () => ({
  ...jest.requireActual("react-native-keyboard-controller/jest"),
  KeyboardAvoidingView: jest.requireActual("./phoneViews").KeyboardAvoidingView,
}));
jest.mock("react-native/Libraries/Modal/Modal", () => ({ __esModule: true, default: jest.requireActual("./phoneViews").Modal }));
// react-native-modal uses InteractionManager, of which React Native would warn in every test.
jest.mock("react-native/Libraries/Utilities/warnOnce", () => ({
  __esModule: true,
  default: (key, message) => key !== "interaction-manager-deprecated" && console.warn(message),
}));
jest.mock("react-native-view-shot", () => ({
  captureRef: async () => `${globalThis.phoneSystem.platform === "ios" ? "" : "file://"}/cache/picture.png`,
}));
jest.mock("expo-image", () => ({ Image: "Image" }));
jest.mock("expo-font", () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock("@expo/ui/swift-ui", () => ({}));
jest.mock("@expo/ui/swift-ui/modifiers", () => ({}));

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: (options) => (globalThis.phoneSystem.process.dateDialog = options) },
}));

jest.mock("expo-constants", () => {
  const actual = jest.requireActual("expo-constants");
  return {
    ...actual,
    __esModule: true,
    default: { ...actual.default, expoConfig: { version: "1.0.0", extra: globalThis.phoneSystem.build } },
  };
});

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: sized(800),
    measureFirstChildLayout: sized(800),
    measureItemLayout: sized(100),
  };
});
