import { hex as contrast } from "wcag-contrast";
import { expect, test } from "vitest";
import { PALETTES } from "./palette";

test.each(["light", "dark"])(
	"in %s, every text colour reaches 4.5:1 on each ground where it is used",
	(scheme) => {
		const { page, card, text, muted, violet, green, amber, red } = PALETTES[scheme].violet;
		for (const { ink, soft, solid, onSolid } of [violet, green, amber, red]) {
			const pairs = [ink, text, muted].flatMap((color) =>
				[page, card, soft].map((ground) => [color, ground]),
			);
			for (const pair of [...pairs, [onSolid, solid]])
				expect(contrast(...pair), pair.join(" on ")).toBeGreaterThanOrEqual(4.5);
		}
	},
);
