// Draws the mark, a jar of calendar dots, into the app's icons and splash image.
import { chromium } from "@playwright/test";
import { chromiumOptions } from "../test/support/chromium";

const VIOLET = "#6741D9";
const DOT_COLORS = [
	"#FFFFFF55",
	"#FFFFFF55",
	"#FF9EC4",
	"#7DD3FC",
	"#FFB86C",
	"#8BE29A",
	"#FFB86C",
	"#FFFFFF",
	"#7DD3FC",
];

function mark(scale: number, plain = false): string {
	const dots = DOT_COLORS.map((color, index) => {
		const [x, y] = [392 + (index % 3) * 120, 468 + Math.floor(index / 3) * 120];
		return `<circle cx="${x}" cy="${y}" r="42" fill="${plain ? "#FFF" : color}"/>`;
	});
	return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
		<rect x="338" y="176" width="348" height="78" rx="30" fill="#FFF"/>
		<path d="M384 296c0 52-108 58-108 158v262a116 116 0 0 0 116 116h240a116 116 0 0 0 116-116V454c0-100-108-106-108-158z"
			fill="${plain ? "none" : "#FFFFFF1F"}" stroke="#FFF" stroke-width="36" stroke-linejoin="round"/>
		${dots.join("")}</g>`;
}

const GROUND = `<linearGradient id="ground" x2="0.6" y2="1"><stop stop-color="#8B66F2"/><stop offset="1" stop-color="${VIOLET}"/></linearGradient>
	<rect width="1024" height="1024" fill="url(#ground)"/>`;

const PICTURES: Record<string, [size: number, drawing: string]> = {
	icon: [1024, GROUND + mark(1)],
	// Android masks all but the middle two thirds of an adaptive icon.
	"adaptive-icon": [1024, mark(0.7)],
	"monochrome-icon": [1024, mark(0.7, true)],
	"notification-icon": [96, mark(1.4, true)],
	splash: [1024, mark(0.9)],
};

async function main(): Promise<void> {
	const browser = await chromium.launch(chromiumOptions());
	for (const [name, [size, drawing]] of Object.entries(PICTURES)) {
		const page = await browser.newPage({ viewport: { width: size, height: size } });
		await page.setContent(
			`<body style="margin:0"><svg style="display:block" viewBox="0 0 1024 1024">${drawing}</svg>`,
		);
		await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
	}
	await browser.close();
}

void main();
