import type { Day } from "@dayjar/domain";
import { createNanoEvents } from "nanoevents";
import type { NoticeInbox, PushMessage, PushNotifier, Unsubscribe } from "../../src/services/types";
import type { Permission } from "./standInPermission";

/** Passes on the server's notices without the system's help. It records registrations, and tests can drive it. */
export class FakePushNotifier implements PushNotifier {
	readonly registrations: (string | null)[] = [];
	private readonly events = createNanoEvents<{
		message: (message: PushMessage) => void;
		tap: (day: Day) => void;
	}>();

	constructor(
		private readonly inbox: NoticeInbox,
		private readonly permission: Permission,
	) {}

	async register(): Promise<string | null> {
		const token = (await this.permission.request()) === "granted" ? await this.inbox.register() : null;
		this.registrations.push(token);
		return token;
	}

	onReceive(handler: (message: PushMessage) => void): Unsubscribe {
		const subscriptions = [this.events.on("message", handler), this.inbox.onMessage(handler)];
		return () => subscriptions.forEach((unsubscribe) => unsubscribe());
	}

	onOpen(handler: (day: Day) => void): Unsubscribe {
		return this.events.on("tap", handler);
	}

	fire(message: PushMessage): void {
		this.events.emit("message", message);
	}

	tap(day: Day): void {
		this.events.emit("tap", day);
	}
}
