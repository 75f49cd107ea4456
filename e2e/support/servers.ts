import { serveBuild } from "../../scripts/webBuilds";

export default function startServers() {
  const servers = [serveBuild("plain"), serveBuild("with-feed")];
  return () => servers.forEach((server) => server.close());
}
