# esbuild's binary arrives as an optional dependency, so its install script is not needed.
ignoredBuiltDependencies:
  - esbuild
  - unrs-resolver
nodeLinker: hoisted
# docs/architecture.md says why each exists.
patchedDependencies:
  "@shopify/flash-list@2.0.2": patches/@shopify__flash-list@2.0.2.patch
  '@zip.js/zip.js': patches/@zip.js__zip.js.patch
  expo-quick-actions: patches/expo-quick-actions.patch
  expo-sqlite: patches/expo-sqlite.patch
