import { expect } from "@playwright/test";
import type { Phone } from "../support/Phone";

/** Called once on each screen and sheet. */
export type Visit = (name: string) => Promise<void>;

/** The names of the things that the tour opens, which differ between data sets. */
export interface Landmarks {
	event: string;
	series: string;
	seriesDay: string;
	todo: string;
	expense: string;
	goal: string;
	category: string;
}

const startsWith = (text: string) => new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, "\\$&")}`);

function guide(phone: Phone, visit: Visit) {
	const { t } = phone;
	const look = async (opener: string, name: string) => {
		await phone
			.button(opener)
			.or(phone.button(startsWith(`${opener} `)))
			.last()
			.click();
		await visit(name);
	};
	const closeSheet = () => phone.answer(t("common.close"));
	const closeEditor = () => phone.tap(t("common.close"));
	return {
		t,
		look,
		closeSheet,
		closeEditor,
		sheet: (opener: string, name: string) => look(opener, name).then(closeSheet),
		editor: (opener: string, name: string) => look(opener, name).then(closeEditor),
		screen: (opener: string, name: string) => look(opener, name).then(() => phone.back()),
	};
}

export async function tourSignedOut(phone: Phone, visit: Visit) {
	const { t, look, sheet, screen } = guide(phone, visit);
	await expect(phone.button(t("account.continueWith.google"))).toBeVisible();
	await visit("sign-in");
	await screen(t("account.forgotPassword"), "recover-account");
	await look(t("account.createAccount"), "create-account");
	await sheet(t("common.currency"), "currency");
	await phone.back();
}

export async function tourEmpty(phone: Phone, visit: Visit, today: string) {
	const { t, sheet, closeEditor } = guide(phone, visit);
	await expect(phone.button(t("categories.createFirst"))).toBeVisible();
	await visit("calendar");
	await phone.day(today).click();
	await visit("day");
	await sheet(t("goals.addToGoal"), "contribution");
	for (const [opener, name] of [
		[t("calendar.addEvent"), "event-errors"],
		[t("money.addRecord"), "money-errors"],
	]) {
		await phone.tap(opener);
		await phone.tap(t("common.save"));
		await visit(name);
		await closeEditor();
	}
	await phone.back();
	for (const tab of ["Money", "WishList", "Categories"] as const) {
		await phone.tab(tab);
		await visit(tab.toLowerCase());
	}
}

async function tourCalendar(phone: Phone, visit: Visit, today: string, marks: Landmarks) {
	const { t, look, sheet, editor, closeEditor, closeSheet } = guide(phone, visit);
	await expect(phone.role("checkbox", startsWith(marks.category))).toBeVisible();
	await visit("calendar");
	await phone.tap(t("common.add"));
	await visit("add");
	await closeSheet();
	await phone.tap(new RegExp(t("common.monthButton", { month: "" })));
	await visit("month-picker");
	await closeSheet();

	await phone.day(today).click();
	await visit("day");
	await editor(marks.event, "event");
	await editor(marks.todo, "todo");
	await editor(marks.expense, "money-entry");
	await sheet(t("goals.addToGoal"), "contribution");
	await phone.back();

	await phone.day(marks.seriesDay).click();
	await look(marks.series, "repeating-event");
	await sheet(t("common.delete"), "delete-scope");
	await closeEditor();
	await phone.back();
}

async function tourMoney(phone: Phone, visit: Visit, marks: Landmarks) {
	const { t, look, screen, editor } = guide(phone, visit);
	await phone.tab("Money");
	await visit("money");
	await screen(marks.category, "household");
	await screen(t("money.recordsOf", { name: "Groceries" }), "records");
	await look(t("money.manage"), "money-categories");
	await editor("Groceries", "money-category");
	await phone.back();
}

async function tourWishList(phone: Phone, visit: Visit, marks: Landmarks) {
	const { t, look, screen, editor, sheet } = guide(phone, visit);
	await phone.tab("WishList");
	await visit("wish-list");
	await screen(t("goals.priority"), "priority");

	await phone.tap(t("goals.allocate"));
	await look(t("goals.split.evenly"), "allocate");
	await look(t("common.close"), "discard");
	await phone.answer(t("common.discard"));

	await look(marks.goal, "goal");
	await editor(t("goals.edit"), "goal-editor");
	await sheet(t("goals.takeOutOrMove"), "take-out");
	await sheet(t("goals.boughtIt"), "purchase");
	await phone.back();
}

async function tourCategories(phone: Phone, visit: Visit, marks: Landmarks) {
	const { t, editor, sheet, closeSheet } = guide(phone, visit);
	await phone.tab("Categories");
	await visit("categories");
	await phone.tap(t("sharing.shareNamed", { name: marks.category }));
	await phone.tap(t("sharing.createCode"));
	await expect(phone.testId("invite-code")).toBeVisible();
	await visit("share");
	await closeSheet();
	await editor(marks.category, "category");
	await sheet(t("sharing.joinWithCode"), "join");
}

async function tourSettings(phone: Phone, visit: Visit) {
	const { t, editor, sheet, screen, closeEditor } = guide(phone, visit);
	await phone.tab("Settings");
	phone.page.once("dialog", (dialog) => dialog.accept());
	await phone.role("switch", t("settings.showDeviceEvents")).click();
	await expect(phone.role("switch", "Personal")).toBeVisible();
	await visit("settings");
	await phone.tap(/@example\.com/);
	await visit("name");
	await closeEditor();
	await sheet(t("settings.theme"), "theme");
	await sheet(t("settings.holidayRegion"), "holiday-region");
	await screen(t("sync.notSynced"), "not-synced");
	await editor(t("account.changePassword"), "password");
	await sheet(t("account.recoveryCode"), "recovery-code");
}

export async function tourSignedIn(phone: Phone, visit: Visit, today: string, marks: Landmarks) {
	await tourCalendar(phone, visit, today, marks);
	await tourMoney(phone, visit, marks);
	await tourWishList(phone, visit, marks);
	await tourCategories(phone, visit, marks);
	await tourSettings(phone, visit);
}
