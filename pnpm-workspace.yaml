# esbuild's binary arrives as an optional dependency, so its install script is not needed.
ignoredBuiltDependencies:
  - esbuild
  - unrs-resolver
nodeLinker: hoisted
patchedDependencies:
  # The list throws when it measures or draws a row that a shorter result has just removed.
  "@shopify/flash-list@2.0.2": patches/@shopify__flash-list@2.0.2.patch
  # On Android, the library replays an old action from Recents, and loses one that starts a new activity in a running process.
  expo-quick-actions: patches/expo-quick-actions.patch
  # In a browser, a full disk throws through SQLite, which then cannot roll back. The patch reports it as SQLITE_FULL.
  expo-sqlite: patches/expo-sqlite.patch
