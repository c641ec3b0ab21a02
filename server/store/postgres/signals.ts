import pg from "pg";
import type { SignalListener, Topic } from "../Store";
import { connectionSettings } from "./database";

/** The payload is a user's id. */
export const CHANNELS: Record<Topic, string> = { feed: "dayjar_feed", sessions: "dayjar_sessions" };
const RECONNECT_MS = 500;
const PROBE_MS = 15_000;

/** Listens on a connection of its own, and opens another whenever that one is lost. */
export async function listenForSignals(url: string, listener: SignalListener): Promise<() => Promise<void>> {
	let client: pg.Client;
	let retry: NodeJS.Timeout | undefined;
	let stopped = false;

	async function open(): Promise<void> {
		const opened = (client = new pg.Client({ ...connectionSettings(url), query_timeout: PROBE_MS }));
		const hangUp = (): void => void opened.end();
		// A connection that only listens would never notice that the network had dropped it.
		const probe = setInterval(() => void opened.query("select 1").catch(hangUp), PROBE_MS);

		opened.on("error", hangUp);
		opened.once("end", () => {
			clearInterval(probe);
			if (!stopped) retry = setTimeout(() => void open(), RECONNECT_MS);
		});
		opened.on("notification", ({ channel, payload = "" }) => {
			listener.onSignal(channel === CHANNELS.feed ? "feed" : "sessions", payload);
		});

		try {
			await opened.connect();
			await opened.query(`listen ${CHANNELS.feed}; listen ${CHANNELS.sessions}`);
			listener.onResume();
		} catch {
			hangUp();
		}
	}

	await open();
	return () => {
		stopped = true;
		clearTimeout(retry);
		return client.end();
	};
}
