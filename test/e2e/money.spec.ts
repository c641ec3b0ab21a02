import { registerCouple } from "../support/ApiUser";
import { expect, test, TOMORROW } from "./fixtures";

for (const [account, lastMonth, sliderEnd] of [
	["on a fresh account", 0, 100_000],
	["with 20,000 spent last month", 20_000, 40_000],
] as const) {
	test(`Check 12: a budget dragged to 30,000 ${account} measures the month's spending against it`, async ({
		openPhone,
		user,
	}) => {
		if (lastMonth > 0) await user.add("moneyRecord", { amount: lastMonth, localDate: "2026-12-15" });
		await user.add("moneyRecord", { amount: 12_000 });
		const phone = await openPhone(user);
		await phone.tab("Money");
		const slider = phone.role("slider", "Limit for Groceries");
		await expect(slider).toHaveAttribute("aria-valuemax", String(sliderEnd));

		// A finger never lands exactly.
		const finger = await phone.slide(slider, 30_000 / sliderEnd + 0.007);
		await expect(phone.role("progressbar", "Groceries")).toHaveAttribute("aria-valuenow", "40");
		expect(await user.all("budgetLimit")).toEqual([]);
		await finger.release();

		await expect(phone.text("¥12,000 of ¥30,000")).toBeVisible();
		await expect
			.poll(() => user.all("budgetLimit"))
			.toMatchObject([{ month: "2027-01", amount: 30_000, version: 1 }]);
	});
}

test("a typed limit is kept exactly, holds for later months only, and shows in Money entry", async ({
	openPhone,
	user,
}) => {
	const phone = await openPhone(user);
	await phone.tab("Money");
	await phone.tap("Adjust Fun");
	await phone.field("Exact limit for Fun").fill("123,456");
	await phone.field("Exact limit for Fun").press("Enter");
	await phone.tap("Next month");
	await expect(phone.text("¥0 of ¥123,456")).toBeVisible();
	await phone.tap("This month");
	await phone.tap("Previous month");
	await expect(phone.role("progressbar", "Fun")).toHaveAttribute("aria-valuetext", "¥0, No limit");

	await phone.tap("New record");
	await phone.fill({ Amount: "456" });
	await phone.choose("Fun");
	await expect(phone.text("Leaves ¥123,000 in Fun for the month.")).toBeVisible();
});

test("the dashboard compares with last month, and the chart reads out a touched day", async ({
	openPhone,
	user,
}) => {
	await user.add("moneyRecord", { amount: 900, localDate: "2026-12-31" });
	await user.add("moneyRecord", { amount: 500, localDate: "2027-01-01" });
	await user.add("moneyRecord", { type: "income", amount: 2_000, budgetCategoryId: user.budgets.Groceries });
	const phone = await openPhone(user);
	await phone.tab("Money");

	await expect(phone.role("group", "Expenses, ¥500, ↓ ¥400")).toBeVisible();
	await expect(phone.role("group", "Leftover, ¥1,500, ↑ ¥2,400")).toBeVisible();
	await expect(phone.role("progressbar", "Groceries")).toHaveAttribute("aria-valuetext", "¥500, No limit");

	const chart = phone.role("slider", "Balance");
	await expect(chart).toHaveAttribute("aria-valuetext", "¥1,500 on Jan 7");
	await chart.click({ position: { x: 16, y: 60 } });
	await expect(chart).toHaveAttribute("aria-valuetext", "−¥500 on Jan 2");
});

test("Money entry names what is wrong with an amount", async ({ openPhone, user }) => {
	const phone = await openPhone(user);
	await phone.add("Money");
	await phone.choose("Groceries");
	for (const [Amount, cause] of [
		["60.25", "no decimal places"],
		["0", "more than zero"],
		["-5", "negative"],
		["1e3", "not an amount"],
		["100000000", "¥99,999,999"],
	]) {
		await phone.fill({ Amount });
		await phone.tap("Save");
		await expect(phone.role("alert")).toContainText(cause);
	}
});

test("a bar opens its records, where one is edited and copied to another date", async ({
	openPhone,
	user,
}) => {
	await user.add("moneyRecord", { note: "Rice" });
	await user.add("moneyRecord", { note: "Cinema", budgetCategoryId: user.budgets.Fun });
	const phone = await openPhone(user);
	await phone.tab("Money");
	await phone.tap("Records in Groceries");
	await expect(phone.text("Cinema")).toBeHidden();
	await phone.tap(/^Rice/);
	await phone.fill({ Amount: "¥1,200" });
	await phone.save();

	await phone.tap(/^Rice/);
	await phone.tap("Copy to another date");
	await expect(phone.role("heading", "Copy to another date")).toBeVisible();
	await phone.fill({ Date: TOMORROW });
	await phone.save();
	await expect(phone.button("Rice Groceries −¥1,200")).toHaveCount(2);
	await expect(phone.text("Friday, January 8")).toBeVisible();
});

test("a spending category is added, and another is deleted by moving its records there", async ({
	openPhone,
	user,
}) => {
	await user.add("moneyRecord");
	const phone = await openPhone(user);
	await phone.tab("Money");
	await phone.tap("Edit list");
	await phone.tap("New spending category");
	await phone.fill({ Name: "Coffee" });
	await phone.choose("☕");
	await phone.save();

	await phone.tap("Groceries");
	await phone.tap("Delete");
	await phone.answer("Move to ☕ Coffee");
	await phone.back();
	await expect(phone.role("progressbar", "Coffee")).toHaveAttribute("aria-valuetext", "¥500, No limit");
	await expect(phone.role("progressbar", "Groceries")).toBeHidden();
});

test("the household view shows who paid what, while the user's own totals leave the other's money out", async ({
	openPhone,
	backend,
}) => {
	const { owner, member, family } = await registerCouple(backend);
	await owner.add("moneyRecord", { categoryId: family, amount: 1_000 });
	await member.add("moneyRecord", { categoryId: family, amount: 3_000, note: "Gas" });
	const phone = await openPhone(owner);
	await phone.tab("Money");
	await expect(phone.role("group", /^Expenses, ¥1,000/)).toBeVisible();

	await phone.tap("Family ¥4,000 spent together");
	await expect(phone.role("progressbar", "Ben")).toHaveAttribute("aria-valuenow", "75");
	await phone.tap(/^Gas/);
	await expect(phone.button("Delete")).toBeHidden();
	await phone.fill({ Amount: "3100" });
	await phone.save();
	await expect
		.poll(() => member.all("moneyRecord"))
		.toContainEqual(expect.objectContaining({ amount: 3_100, ownerId: member.id }));
});

test("a record begun in last month keeps that month, and its currency if another device changes it", async ({
	openPhone,
	user,
}) => {
	const phone = await openPhone(user);
	await phone.tab("Money");
	await phone.tap("Previous month");
	await phone.tap("Add income or expense");
	await phone.fill({ Amount: "500" });
	await user.edit("profile", user.id, { currency: "USD" });
	await user.add("budgetCategory");
	await phone.choose("Books");
	await phone.save();
	await expect
		.poll(() => user.all("moneyRecord"))
		.toMatchObject([{ amount: 500, currency: "JPY", localDate: "2026-12-01" }]);
	await expect(phone.text("No USD records in December 2026.")).toBeVisible();
});
