import { Asset } from "expo-asset";

export const readAsset = async (module: number) => new Uint8Array(await (await fetch(Asset.fromModule(module).uri)).arrayBuffer());
