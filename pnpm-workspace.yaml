# esbuild's binary arrives as an optional dependency, so its install script is not needed.
ignoredBuiltDependencies:
  - esbuild
  - unrs-resolver
nodeLinker: hoisted
patchedDependencies:
  expo-sqlite: patches/expo-sqlite.patch
