import { useState } from "react";

/** Follows a value, but keeps the last one while `held`: a closing sheet should not redraw for its own save. */
export function useHeldWhile<Value>(held: boolean, value: Value): Value {
	const [kept, setKept] = useState(value);
	if (!held && kept !== value) setKept(value);
	return held ? kept : value;
}
