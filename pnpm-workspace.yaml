# esbuild's binary arrives as an optional dependency, so its install script is not needed.
ignoredBuiltDependencies:
  - esbuild
  - unrs-resolver
nodeLinker: hoisted
patchedDependencies:
  # On Android, the library replays an old action from Recents, and loses one that starts a new activity in a running process.
  expo-quick-actions: patches/expo-quick-actions.patch
  # In a browser, a full disk throws through SQLite, which then cannot roll back. The patch reports it as SQLITE_FULL.
  expo-sqlite: patches/expo-sqlite.patch
