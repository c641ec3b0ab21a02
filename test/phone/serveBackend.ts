import { startBackend } from "../support/backend";

process.once("disconnect", () => process.exit());
void startBackend("memory").then(({ url }) => process.send(url));
