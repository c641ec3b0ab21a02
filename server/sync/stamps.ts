import { inspect } from "node:util";
import {
	bundleOf,
	isDerivedId,
	pickFields,
	toTimestamp,
	writableNamesIn,
	type Edit,
	type Kind,
} from "@dayjar/domain";
import { sha256 } from "../codes";
import type { Stamps } from "../store/Store";

const REMEMBERED_FINGERPRINTS = 100;

export const NO_STAMPS: Stamps = { fields: {} };

/** A bundle's fields share one stamp, kept under the first one's name. */
const stampName = (kind: Kind, field: string): string => bundleOf(kind, field)[0] ?? field;

const fingerprint = ({ updatedAt, fields }: Edit): string =>
	sha256(updatedAt + inspect(fields, { depth: 1, maxArrayLength: null })).slice(0, 12);

export function restamp(stamps: Stamps, kind: Kind, names: readonly string[], time: number): Stamps {
	const fields = { ...stamps.fields };
	for (const name of names) {
		const stamp = stampName(kind, name);
		if (time > (fields[stamp] ?? fields["*"] ?? 0)) fields[stamp] = time;
	}
	return { ...stamps, fields };
}

export interface Settled {
	/** The edit with only the fields that won, and with the time at which they count. */
	edit: Edit;
	stamps: Stamps;
}

/**
 * The last write wins each field, and a tie goes to this edit, the later arrival.
 * `stored` is absent for a new record. A stamp past `latest` is lowered to it.
 */
export function settleConflicts(edit: Edit, stored: Stamps | undefined, latest: number): Settled {
	const { kind, id, fields } = edit;
	const claimed = Date.parse(edit.updatedAt);
	const time = Math.max(0, Math.min(claimed, latest));
	const updatedAt = time === claimed ? edit.updatedAt : toTimestamp(time);

	// Sent again, a lowered edit would get a fresh stamp and beat whatever was written in between.
	if (stored?.lowered?.includes(fingerprint(edit))) {
		return { edit: { ...edit, fields: {}, updatedAt: toTimestamp(0) }, stamps: stored };
	}
	const lowered =
		claimed > time
			? { lowered: [...(stored?.lowered ?? []), fingerprint(edit)].slice(-REMEMBERED_FINGERPRINTS) }
			: {};

	// Two devices can both create a record with a derived id, so there its unsent defaults must not win anything.
	if (!stored && !isDerivedId(id)) {
		return { edit: { ...edit, updatedAt }, stamps: { fields: { "*": time }, ...lowered } };
	}

	const stamps = stored ?? NO_STAMPS;
	const winners = writableNamesIn(kind, fields).filter(
		(name) => time >= (stamps.fields[stampName(kind, name)] ?? stamps.fields["*"] ?? 0),
	);
	return {
		edit: { ...edit, fields: pickFields(fields, winners), updatedAt },
		stamps: { ...restamp(stamps, kind, winners, time), ...lowered },
	};
}
