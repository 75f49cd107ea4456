# esbuild's binary arrives as an optional dependency, so its install script is not needed.
ignoredBuiltDependencies:
  - esbuild
  - unrs-resolver
nodeLinker: hoisted
# In a browser, a full disk throws through SQLite, which then cannot roll back. The patch reports it as SQLITE_FULL.
patchedDependencies:
  expo-sqlite: patches/expo-sqlite.patch
