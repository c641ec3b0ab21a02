import { KINDS, newId } from "@dayjar/domain";
import { Database } from "node-sqlite3-wasm";
import { WebSocket } from "ws";
import { ApiFailure } from "../../src/services/api/ApiFailure";
import { Device } from "../../src/sync/Device";
import { keyValueStore, sqlConnection } from "./nodeSqlite";
import { sampleFields } from "./samples";

export const unreachable = () => Promise.reject(new ApiFailure("unreachable"));
const untouched = (_request, send) => send();

/** The app's real sync code on real SQLite, with a network, a clock and a disk that can be made to fail. */
export class TestDevice {
	readonly storage = new Map();
	readonly secrets = new Map();
	/** Every request passes through here. */
	network: (request, send: () => Promise<any>) => Promise<any> = untouched;
	clockError = 0;
	diskFull = false;
	/** The app dies at the write that takes this below zero, and stays dead until `restart`. */
	writesLeft = Infinity;
	app: Device;
	private life = 0;

	constructor(
		private readonly backend,
		readonly db = new Database(),
	) {}

	static async signedIn(backend, { login }) {
		const device = await new TestDevice(backend).restart();
		await device.signIn(login);
		await device.sync();
		return device;
	}

	get session() {
		return this.app.session!;
	}

	get records() {
		return this.session.ledger.records;
	}

	get unsent() {
		return [...this.session.ledger.unsent.values()];
	}

	/** Starts the app afresh from what is stored. Whatever the old one still had under way goes nowhere. */
	async restart() {
		const life = ++this.life;
		await this.app?.session?.close();
		this.writesLeft = Infinity;

		const dead = () => life !== this.life || this.writesLeft < 0;
		const beforeWrite = () => {
			if (dead() || --this.writesLeft < 0 || this.diskFull) throw new Error("The write did not happen.");
		};
		this.app = await Device.open({
			http: (request) => (dead() ? unreachable() : this.network(request, () => this.backend.http(request))),
			openSocket: () => new WebSocket(`${this.backend.url.replace("http", "ws")}/live`),
			openDatabase: async () => sqlConnection(this.db, beforeWrite),
			storage: keyValueStore(this.storage, beforeWrite),
			secrets: keyValueStore(this.secrets, beforeWrite),
			now: () => (this.backend.clock ?? Date).now() + this.clockError,
		});
		return this;
	}

	async signIn(login) {
		await this.app.signIn(await this.app.auth.login(login));
	}

	reconnect() {
		this.network = untouched;
	}

	sync() {
		return this.session.loop.sync();
	}

	commit(plan, options?) {
		return this.session.ledger.commit(plan, options);
	}

	edit(kind, id, fields) {
		return this.commit([{ kind, id, fields }]);
	}

	async add(kind, fields = {}) {
		const id = newId();
		await this.edit(kind, id, {
			...sampleFields(kind, this.records.all("budgetCategory")[0]?.id),
			...fields,
		});
		return id;
	}

	/** All that the user sees, by kind and id. */
	snapshot() {
		return Object.fromEntries(
			KINDS.flatMap((kind) => this.records.all(kind).map((record) => [`${kind}/${record.id}`, record])),
		);
	}

	async close() {
		await this.app.session?.close();
		this.db.close();
	}
}

export async function syncInTurn(...devices: TestDevice[]) {
	for (const device of devices) await device.sync();
}
