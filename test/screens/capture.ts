// Captures every screen and sheet into screenshots/<variant>/. Name variants to capture only those.
import { dayAt } from "@dayjar/domain";
import { chromium, type Page } from "@playwright/test";
import { registerUser } from "../support/ApiUser";
import { startBackend } from "../support/backend";
import { chromiumOptions } from "../support/chromium";
import { PHONE, Phone } from "../support/Phone";
import { exportWebBuild, WEB_BUILD } from "../support/webBuild";
import { crowdedData, sampleData } from "./dataSets";
import { tourEventfulDay } from "./eventfulDay";
import { tourEmpty, tourSignedIn, tourSignedOut } from "./tour";

const SMALL = { width: 320, height: 568 };
const VARIANTS = {
	light: {},
	dark: { colorScheme: "dark" },
	japanese: { locale: "ja-JP" },
	"japanese-small-dark": { locale: "ja-JP", colorScheme: "dark", viewport: SMALL },
	empty: { data: "empty" },
	"empty-small-dark": { data: "empty", colorScheme: "dark", viewport: SMALL },
	"crowded-dark": { data: "crowded", colorScheme: "dark" },
	"crowded-small": { data: "crowded", viewport: SMALL },
	landscape: { viewport: { width: 844, height: 390 } },
	tablet: { viewport: { width: 820, height: 1180 } },
};

const SETTLE_MS = 450;

/** Also takes a tall picture of a screen that scrolls. */
async function shoot(page: Page, path: string) {
	await page.waitForTimeout(SETTLE_MS);
	await page.screenshot({ path: `${path}.png` });

	const hidden = await page.evaluate(() => {
		const inFront = [...document.querySelectorAll('div:not([aria-hidden="true"] *)')];
		const scrollers = inFront.filter((element) => getComputedStyle(element).overflowY === "auto");
		return Math.max(0, ...scrollers.slice(-1).map((element) => element.scrollHeight - element.clientHeight));
	});
	if (hidden < 40) return;
	const size = page.viewportSize()!;
	await page.setViewportSize({ ...size, height: Math.min(size.height + hidden, 2400) });
	await page.waitForTimeout(SETTLE_MS);
	await page.screenshot({ path: `${path}.tall.png` });
	await page.setViewportSize(size);
}

async function main() {
	const wanted = process.argv.slice(2);
	exportWebBuild();
	const backend = await startBackend("memory", { webBuild: WEB_BUILD });
	const browser = await chromium.launch(chromiumOptions());
	const today = dayAt(Date.now(), PHONE.timezoneId);
	const dataSets = {
		sample: await sampleData(backend, today),
		crowded: await crowdedData(backend, today),
	};

	async function capture([variant, { data = "sample", ...device }]: [string, any]) {
		const page = await browser.newPage({ ...PHONE, deviceScaleFactor: 2, ...device });
		const phone = new Phone(page, device.locale ? "ja" : "en");
		const account = dataSets[data] ?? (await registerUser(backend));
		const { login, marks } = account;
		let count = 0;
		const visit = (name: string) =>
			shoot(page, `screenshots/${variant}/${String(++count).padStart(2, "0")}-${name}`);

		await page.goto(backend.url);
		await tourSignedOut(phone, visit);
		await phone.signIn(login);
		if (marks) {
			await tourSignedIn(phone, visit, today, marks);
		} else {
			await tourEmpty(phone, visit, today);
			await tourEventfulDay(phone, visit, today, account);
		}
		await page.close();
		console.log(`screenshots/${variant}: ${count} screens`);
	}

	const queue = Object.entries(VARIANTS).filter(
		([variant]) => wanted.length === 0 || wanted.includes(variant),
	);
	try {
		while (queue.length > 0) await Promise.all(queue.splice(0, 4).map(capture));
	} finally {
		await browser.close();
		await backend.close();
	}
}

void main();
