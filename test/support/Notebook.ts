import { newId, prepareEdits, RecordSet } from "@dayjar/domain";
import { sampleFields } from "./samples";

/** One user's records under the real rules, with no storage and no server. */
export class Notebook {
	readonly records = new RecordSet();
	readonly userId = newId();
	readonly purse = { userId: this.userId, currency: "JPY" };
	now = Date.parse("2027-01-07T00:00:00Z");
	readonly budgetId;
	readonly categoryId;

	constructor() {
		this.add("profile", { displayName: "Aki", currency: "JPY" }, this.userId);
		this.budgetId = this.add("budgetCategory").id;
		this.categoryId = this.add("category").id;
	}

	commit(changes, atomic = true) {
		const prepared = prepareEdits(this.records, [changes].flat(), {
			userId: this.userId,
			now: ++this.now,
			firstKey: 1,
			atomic,
		});
		for (const { kind, id, record } of prepared.edits) this.records.set(kind, id, record);
		return prepared;
	}

	add(kind, fields = {}, id = newId()): any {
		const filed = ["event", "todo"].includes(kind) && { categoryId: this.categoryId };
		this.commit({ kind, id, fields: { ...sampleFields(kind, this.budgetId), ...filed, ...fields } });
		return this.records.get(kind, id);
	}
}
