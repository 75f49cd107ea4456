import { Asset } from "expo-asset";
import { File } from "expo-file-system";

/** A file that ships in the app. Android copies it out of the package first. */
export async function readAsset(module: number): Promise<Uint8Array> {
  const { localUri, uri } = await Asset.fromModule(module).downloadAsync();
  return new File(localUri ?? uri).bytes();
}
