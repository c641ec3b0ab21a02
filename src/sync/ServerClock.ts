import { anyTimestampValue } from "@dayjar/domain";
import { storedJson, type StoredJson } from "../services/storedJson";
import type { SyncServices } from "../services/types";

const WORTH_STORING_MS = 1_000;

/** The device's clock, corrected by its offset from the server's, so that a wrong clock wins no conflict. */
export class ServerClock {
	private offset = 0;
	private storedOffset = 0;
	private readonly stored: StoredJson<number>;

	constructor(private readonly services: Pick<SyncServices, "storage" | "now">) {
		this.stored = storedJson(services.storage, "clockOffset");
	}

	readonly now = (): number => this.services.now() + this.offset;

	async restore(): Promise<void> {
		this.offset = this.storedOffset = (await this.stored.read()) ?? 0;
	}

	/** The reply's travel time is ignored, which keeps this just behind the server, where no stamp is lowered. */
	async observe(serverTime: string): Promise<void> {
		this.offset = Date.parse(anyTimestampValue.parse(serverTime)) - this.services.now();
		if (Math.abs(this.offset - this.storedOffset) < WORTH_STORING_MS) return;
		this.storedOffset = this.offset;
		await this.stored.write(this.offset);
	}
}
