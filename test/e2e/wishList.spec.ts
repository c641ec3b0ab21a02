import { expect, test, TODAY } from "./fixtures";

const percentOf = (phone, name) =>
	expect.poll(() => phone.role("progressbar", name).last().getAttribute("aria-valuenow").then(Number));
const expectLeftover = (phone, text) => expect(phone.testId("leftover")).toHaveText(text);

let openWishList, fund;

test.beforeEach(async ({ openPhone, user }) => {
	await user.add("moneyRecord", { type: "income", amount: 10_000, budgetCategoryId: user.budgets.Salary });
	await user.add("moneyRecord", { amount: 7_000 });
	fund = (goalId, amount) => user.add("contribution", { goalId, amount, fromLeftoverMonth: "2027-01" });
	openWishList = async () => {
		const phone = await openPhone(user);
		await phone.tab("WishList");
		return phone;
	};
});

test("Check 8: a contribution from Day Detail raises the bar and lowers the leftover, and too much is blocked", async ({
	openPhone,
	user,
}) => {
	await user.add("goal");
	const phone = await openPhone(user);
	await phone.day(TODAY).click();
	await phone.tap("Add to goal");
	await phone.fill({ Amount: "2,000" });
	await phone.answer("Add money");
	await percentOf(phone, "Laptop").toBe(20);

	await phone.tap("Add to goal");
	await expect(phone.text("Remaining leftover for January: ¥1,000")).toBeVisible();
	await phone.fill({ Amount: "1,500" });
	await phone.tap("Add money");
	await expect(phone.role("alert")).toHaveText("Only ¥1,000 is left to allocate.");

	await phone.choose("Plain deposit");
	await phone.answer("Add money");
	await percentOf(phone, "Laptop").toBe(35);
	await expect(phone.text("Leftover ¥1,000")).toBeVisible();
});

test("a goal with a deadline asks for a monthly part, celebrates when reached, and reopens when its target rises", async () => {
	const phone = await openWishList();
	await phone.tap("Add a goal");
	await phone.fill({ Name: "Bike", Target: "5000" });
	await phone.role("switch", "Set a deadline").click();
	await phone.fill({ Deadline: "2027-03-31" });
	await phone.save();
	await expect(phone.text("¥1,667 a month until Mar 31")).toBeVisible();

	await phone.tap("Allocate leftover");
	await phone.tap("By deadline");
	await phone.answer("Allocate ¥1,667");
	await expect(phone.text("This month done")).toBeVisible();

	await phone.tap(/^Bike/);
	for (const [target, expected] of [
		["1500", ["Goal reached!", "¥167 past the target"]],
		["3334", ["50% of ¥3,334"]],
	]) {
		await phone.tap("Edit goal");
		await phone.fill({ Target: target });
		await phone.save();
		for (const text of expected) await expect(phone.text(text)).toBeVisible();
	}
});

test("a split is adjusted by slider and by typing, never passes the leftover, and is undone in one go", async ({
	user,
}) => {
	for (const [name, target] of [
		["Socks", 100],
		["Laptop", 10_000],
		["Trip", 10_000],
	])
		await user.add("goal", { name, target });
	const phone = await openWishList();
	await phone.tap("Allocate leftover");
	await phone.tap("Evenly");
	for (const [name, share] of [
		["Socks", "100"],
		["Laptop", "1450"],
		["Trip", "1450"],
	])
		await expect(phone.field(`Amount for ${name}`)).toHaveValue(share);

	const finger = await phone.slide(phone.role("slider", "Share for Laptop"), 1 / 3);
	await expect(phone.testId("remaining")).toHaveText("¥450");
	await finger.release();
	await (await phone.slide(phone.role("slider", "Share for Trip"), 1)).release();
	await expect(phone.field("Amount for Trip")).toHaveValue("1900");

	await phone.fill({ "Amount for Laptop": "1001" });
	await expect(phone.role("alert")).toHaveText("Only ¥1,000 is left to allocate.");
	await expect(phone.testId("remaining")).toHaveText("¥0");
	await phone.fill({ "Amount for Laptop": "900" });
	await phone.answer("Allocate ¥2,900");
	await expectLeftover(phone, "¥100");

	await phone.tap("Undo");
	await expectLeftover(phone, "¥3,000");
	await percentOf(phone, "Trip").toBe(0);
});

test("goals are ordered by priority, which the split follows", async ({ user }) => {
	for (const name of ["Laptop", "Trip"]) await user.add("goal", { name });
	const phone = await openWishList();
	await phone.tap("Priority");
	await phone.reorder("Trip", -80);
	await phone.back();
	await phone.tap("Allocate leftover");
	await phone.tap("By priority");
	await expect(phone.field("Amount for Trip")).toHaveValue("3000");
});

test("a late expense shows as over-allocated, and can be taken back", async ({ user }) => {
	await fund(await user.add("goal"), 3_000);
	await user.add("moneyRecord", { amount: 500 });
	const phone = await openWishList();
	await expect(phone.role("alert")).toContainText("January is ¥500 over-allocated");
	await expect(phone.button("Allocate leftover")).toBeDisabled();
	await percentOf(phone, "Laptop").toBe(30);

	await phone.tap("Take back ¥500");
	await expectLeftover(phone, "¥0");
	await percentOf(phone, "Laptop").toBe(25);
	await phone.tap("Make a plain deposit");
	await expect(phone.role("radio", "Leftover")).toBeDisabled();
});

test("an earlier month that a late expense left over-allocated can be taken back too", async ({ user }) => {
	const goalId = await user.add("goal");
	await user.add("contribution", { goalId, amount: 1_000, fromLeftoverMonth: "2026-12" });
	await user.add("moneyRecord", { type: "income", amount: 600, localDate: "2026-12-10" });
	const phone = await openWishList();
	await phone.tap("December 2026 leftover ¥400 over-allocated −¥400");
	await phone.tap("Take back ¥400");
	await expect(phone.text("All that December 2026 left over has gone to goals.")).toBeVisible();
});

test("an earlier month's money is offered beside the deficit since", async ({ user }) => {
	await user.add("goal");
	await user.add("moneyRecord", {
		type: "income",
		amount: 800,
		localDate: "2026-11-10",
		budgetCategoryId: user.budgets.Salary,
	});
	await user.add("moneyRecord", { amount: 300, localDate: "2026-12-10" });
	const phone = await openWishList();
	await phone.tap("November 2026 leftover The months since are ¥300 short ¥800");
	await phone.tap("Evenly");
	await phone.answer("Allocate ¥800");
	await expect(phone.text(/November/)).toBeHidden();
	await expectLeftover(phone, "¥3,000");
});

test("money is taken out or moved, and the history undoes a move on both sides", async ({ user }) => {
	await fund(await user.add("goal"), 3_000);
	await user.add("goal", { name: "Trip" });
	const phone = await openWishList();
	await phone.tap(/^Laptop/);

	await phone.tap("Take out or move");
	await phone.fill({ Amount: "3001" });
	await phone.tap("Take out");
	await expect(phone.role("alert")).toHaveText("You have only ¥3,000 in this goal.");
	await phone.fill({ Amount: "400" });
	await phone.answer("Take out");

	await phone.tap("Take out or move");
	await phone.tap("All");
	await phone.choose(/Trip/);
	await phone.answer("Move");
	await expect(phone.testId("saved")).toHaveText("¥0");

	await phone.tap("Undo −¥2,600");
	await phone.answer("Undo all");
	await expect(phone.testId("saved")).toHaveText("¥2,600");
	await phone.back();
	await expectLeftover(phone, "¥400");
	await percentOf(phone, "Trip").toBe(0);
});

test("“Bought it” archives the goal and records the expense without charging the leftover twice", async ({
	user,
}) => {
	await fund(await user.add("goal", { target: 2_000 }), 2_000);
	const phone = await openWishList();
	await phone.tap(/^Laptop/);
	await phone.tap("Bought it");
	await phone.choose("Shopping");
	await phone.answer("Record the expense");
	await phone.back();

	await expect(phone.button("Laptop Bought Jan 7")).toBeVisible();
	await expect(phone.text("¥9,000")).toBeVisible();
	await expectLeftover(phone, "¥1,000");
});

test("deleting a goal asks where its money goes", async ({ user }) => {
	await fund(await user.add("goal"), 3_000);
	await user.add("goal", { name: "Trip" });
	const phone = await openWishList();
	await phone.tap(/^Laptop/);
	await phone.tap("Edit goal");
	await phone.tap("Delete");
	await phone.answer(/Trip/);

	await percentOf(phone, "Trip").toBe(30);
	await expect(phone.button(/^Laptop/)).toBeHidden();
});
