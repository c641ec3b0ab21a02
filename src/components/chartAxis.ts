export interface Axis {
	bottom: number;
	step: number;
	sections: number;
}

const AIMED_SECTIONS = 4;

/** Round steps that cover the amounts, with zero on a line. */
export function axisFor(amounts: readonly number[], leastStep: number): Axis {
	const low = Math.min(0, ...amounts);
	const high = Math.max(0, ...amounts);
	const rough = Math.max(leastStep, (high - low) / AIMED_SECTIONS);
	const magnitude = 10 ** Math.floor(Math.log10(rough));
	const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= rough) ?? 10);
	const bottom = Math.floor(low / step) * step;
	return { bottom, step, sections: Math.max(1, Math.ceil((high - bottom) / step)) };
}
