import { expect, type Locator, type Page } from "@playwright/test";
import { createTranslate } from "../../src/i18n/translate";

export const PHONE = { viewport: { width: 390, height: 844 }, locale: "en-US", timezoneId: "Asia/Tokyo" };

/** Drives the app in a browser page as a person would: by what things are called. */
export class Phone {
	readonly t;

	constructor(
		readonly page: Page,
		language: "en" | "ja" = "en",
	) {
		this.t = createTranslate(language);
	}

	role(role, name?: string | RegExp) {
		return this.page.getByRole(role, { name, exact: true });
	}

	button(name: string | RegExp) {
		return this.role("button", name);
	}

	/** Screens that are covered stay in the page, so only what is visible counts. */
	text(text: string | RegExp) {
		return this.page.getByText(text, { exact: true }).and(this.inFront());
	}

	testId(id: string) {
		return this.page.getByTestId(id).and(this.inFront());
	}

	field(label: string) {
		return this.page
			.getByLabel(label, { exact: true })
			.and(this.page.locator("input, textarea"))
			.and(this.inFront());
	}

	day(day: string) {
		return this.testId(`day-${day}`);
	}

	/** The last match is the one in front, as in a sheet over an editor. */
	tap(name: string | RegExp) {
		return this.button(name).last().click();
	}

	choose(name: string | RegExp) {
		return this.role("radio", name).click();
	}

	tab(name: "Calendar" | "Money" | "WishList" | "Categories" | "Settings") {
		return this.role("tab", this.t(`tabs.${name}`)).click();
	}

	async fill(values: Record<string, string>) {
		for (const [label, value] of Object.entries(values)) await this.field(label).fill(value);
	}

	/** Taps a button in the frontmost sheet, and waits for that sheet to leave. */
	async answer(name: string | RegExp) {
		const button = await this.page
			.getByRole("dialog")
			.getByRole("button", { name, exact: true })
			.last()
			.elementHandle();
		await button!.click();
		await button!.waitForElementState("hidden");
	}

	/** Saves an editor that is expected to close. */
	async save() {
		const button = await this.button(this.t("common.save")).elementHandle();
		await button!.click();
		await button!.waitForElementState("hidden");
	}

	back() {
		return this.tap(this.t("common.back"));
	}

	async add(what: string) {
		await this.tap(this.t("common.add"));
		await this.answer(what);
	}

	async signIn({ email, password }) {
		await this.fill({ [this.t("account.email")]: email, [this.t("account.password")]: password });
		await this.tap(this.t("account.signIn"));
		await expect(this.role("tab", this.t("tabs.Calendar"))).toBeVisible();
		await expect(this.text(this.t("sync.downloading", { percent: 0 }))).toBeHidden();
	}

	async drag(from: Locator, by: { x?: number; y?: number }) {
		await from.hover();
		const { x, y, width, height } = (await from.boundingBox())!;
		await this.page.mouse.down();
		await this.page.mouse.move(x + width / 2 + (by.x ?? 0), y + height / 2 + (by.y ?? 0), { steps: 20 });
		await this.page.mouse.up();
	}

	/** A list takes no drag until it has measured its rows, a moment after it appears. */
	async reorder(name: string, y: number) {
		const handle = this.button(this.t("common.reorder", { name }));
		const top = async () => (await handle.boundingBox())!.y;
		await handle.hover();
		const start = await top();
		await expect(async () => {
			await this.drag(handle, { y });
			await this.page.waitForTimeout(400);
			expect(Math.abs((await top()) - start)).toBeGreaterThan(Math.abs(y) * 0.6);
		}).toPass();
	}

	/** Drags a slider to a fraction of its track. The finger stays down until `release` is called. */
	async slide(slider: Locator, fraction: number) {
		const thumb = 20;
		await slider.hover({ position: { x: thumb / 2, y: thumb / 2 } });
		const { x, y, width, height } = (await slider.boundingBox())!;
		await this.page.mouse.down();
		await this.page.mouse.move(x + thumb / 2 + (width - thumb) * fraction, y + height / 2, { steps: 12 });
		return { release: () => this.page.mouse.up() };
	}

	private inFront() {
		return this.page.locator(':visible:not([aria-hidden="true"] *)');
	}
}
