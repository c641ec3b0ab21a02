import * as fc from "fast-check";
import { expect, test } from "vitest";
import { axisFor } from "./chartAxis";

test("an axis covers every amount in a few round steps, with zero on a line", () => {
	fc.assert(
		fc.property(
			fc.array(fc.integer({ min: -2e9, max: 2e9 })),
			fc.constantFrom(1, 100),
			(amounts, leastStep) => {
				const { bottom, step, sections } = axisFor(amounts, leastStep);
				expect(String(step)).toMatch(/^[125]0*$/);
				expect(Math.abs(bottom % step)).toBe(0);
				expect(sections >= 1 && sections <= 5).toBe(true);
				expect(
					[0, ...amounts].every((amount) => amount >= bottom && amount <= bottom + step * sections),
				).toBe(true);
			},
		),
	);
});
