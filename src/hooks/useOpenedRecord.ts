import { newId, type Kind, type RecordOf } from "@dayjar/domain";
import { useState } from "react";
import { useSession } from "../store/hooks";

/** An editor's record as it was on opening, so that a change from elsewhere never disturbs the typing. */
export function useOpenedRecord<K extends Kind>(
	kind: K,
	id: string | undefined,
): { id: string; opened?: RecordOf<K> } {
	const { ledger } = useSession();
	const [snapshot] = useState(() => (id ? { id, opened: ledger.records.get(kind, id) } : { id: newId() }));
	return snapshot;
}
