import { expect, test, TODAY, TOMORROW } from "./fixtures";

const [BLUE, ORANGE] = ["rgb(59, 130, 246)", "#F0700F"];

test("Check 1: an event tomorrow in a new blue category puts a blue dot on tomorrow", async ({
	openPhone,
	user,
}) => {
	const phone = await openPhone(user);
	await phone.tap("Create your first category");
	await phone.fill({ Name: "Study" });
	await phone.choose("Blue");
	await phone.save();

	await phone.add("Event");
	await phone.fill({ Title: "Exam", "Start date": TOMORROW });
	await phone.save();

	await expect(phone.day(TOMORROW).getByTestId("dot")).toHaveCSS("background-color", BLUE);
	await expect(phone.day(TOMORROW)).toHaveAccessibleName("Friday, January 8, Study");
	await expect(phone.testId("dot")).toHaveCount(1);
});

test("Check 2: a chip that is turned off hides its dots, also after a restart", async ({
	openPhone,
	user,
}) => {
	await user.add("event", { categoryId: await user.add("category") });
	const work = await user.add("category", { name: "Work", color: ORANGE });
	await user.add("event", { categoryId: work, title: "Shift" });
	await user.add("moneyRecord", { categoryId: work });
	const phone = await openPhone(user);
	await expect(phone.testId("dot")).toHaveCount(2);

	await phone.role("checkbox", "Work").click();
	await expect(phone.testId("dot")).toHaveCSS("background-color", BLUE);
	await phone.page.reload();

	await expect(phone.role("checkbox", "Work")).not.toBeChecked();
	await expect(phone.testId("dot")).toHaveCSS("background-color", BLUE);
	await expect(phone.day(TODAY)).not.toContainText("500");
	await expect(phone.button("January leftover −¥500")).toBeVisible();
});

test("Check 3: ticking one of three subtasks shows 1/3", async ({ openPhone, user }) => {
	await user.add("category");
	const phone = await openPhone(user);
	await phone.day(TODAY).click();
	await phone.tap("Add an event");
	await phone.fill({ Title: "Trip" });
	await phone.field("Add a subtask").pressSequentially("Pack\nTickets\nHotel");
	await phone.save();

	await phone.role("checkbox", "Tickets").click();
	await expect(phone.text("1/3")).toBeVisible();
});

for (const [timezoneId, startsAt] of [
	["Asia/Tokyo", `${TODAY}T07:30:00+09:00`],
	["America/Los_Angeles", `${TODAY}T20:00:00-08:00`],
]) {
	test.describe(() => {
		test.use({ timezoneId, startsAt });
		test(`Check 4: an expense at ${startsAt.slice(11, 16)} in ${timezoneId} lands on the local today`, async ({
			openPhone,
			user,
		}) => {
			const phone = await openPhone(user);
			await phone.add("Money");
			await phone.fill({ Amount: "500" });
			await phone.choose("Groceries");
			await phone.save();

			await expect(phone.day(TODAY)).toHaveAccessibleName("Thursday, January 7, Today, −¥500");
			await expect.poll(() => user.all("moneyRecord")).toMatchObject([{ localDate: TODAY, amount: 500 }]);
		});
	});
}

test("Check 5: a daily to-do that is ticked today is unticked tomorrow", async ({ openPhone, user }) => {
	await user.add("category");
	const phone = await openPhone(user);
	await phone.day(TODAY).click();
	await phone.add("To-do");
	await phone.fill({ Title: "Stretch" });
	await phone.choose("Daily");
	await phone.save();

	await phone.role("checkbox", "Stretch").click();
	await expect(phone.role("checkbox", "Stretch")).toBeChecked();
	await phone.tap("Next day");
	await expect(phone.role("heading", "Tomorrow")).toBeVisible();
	await expect(phone.role("checkbox", "Stretch")).not.toBeChecked();
});

test("the month turns by chevron, swipe and picker, and Today comes back", async ({ openPhone, user }) => {
	const phone = await openPhone(user);
	await phone.tap("Next month");
	await phone.drag(phone.day("2027-02-12"), { x: -200 });
	await phone.tap(/^March 2027/);
	await phone.tap("Next year");
	await phone.answer("July 2028");
	await expect(phone.day("2028-07-04")).toContainText("Independence Day");
	await phone.tap("Today");
	await expect(phone.day(TODAY)).toBeVisible();
});

test("a long press shows only that category, Day Detail says so, and Show all brings the rest back", async ({
	openPhone,
	user,
}) => {
	for (const name of ["Study", "Work", "Club"])
		await user.add("event", { categoryId: await user.add("category", { name }) });
	const phone = await openPhone(user);
	await phone.role("checkbox", "Work").click({ delay: 1_000 });
	await expect(phone.day(TODAY)).toHaveAccessibleName("Thursday, January 7, Today, Work");

	await phone.day(TODAY).click();
	await expect(phone.text("2 categories are hidden")).toBeVisible();
	await phone.tap("Show all");
	await expect(phone.text("Lecture")).toHaveCount(3);
});

test("a tap outside a sheet closes it", async ({ openPhone, user }) => {
	const phone = await openPhone(user);
	await phone.tap("Add");
	await phone.button("Event").hover();
	await phone.page.mouse.click(195, 150);
	await expect(phone.role("dialog")).toBeHidden();
});

test("today rolls over at midnight", async ({ openPhone, user }) => {
	const phone = await openPhone(user);
	await phone.page.clock.fastForward("14:01:00");
	await expect(phone.day(TOMORROW)).toHaveAccessibleName(/Today/);
});

test("the one-line field adds to-dos, keeps the focus and loses no text", async ({ openPhone, user }) => {
	await user.add("category");
	const phone = await openPhone(user);
	await phone.day(TOMORROW).click();
	await phone.field("Add a to-do").pressSequentially("Milk\n<b>%{name}</b>\n");
	await expect(phone.role("checkbox")).toHaveCount(2);
	await expect(phone.text("<b>%{name}</b>")).toBeVisible();
	await expect(phone.field("Add a to-do")).toBeFocused();

	await phone.fill({ "Add a to-do": "Never entered" });
	await phone.tap("Next day");
	await phone.tap("Previous day");
	await expect(phone.role("checkbox", "Never entered")).toBeVisible();
});

test("the event editor keeps the length, explains a bad end, asks before discarding and saves once", async ({
	openPhone,
	user,
}) => {
	const phone = await openPhone(user);
	await phone.add("Event");
	await phone.fill({ "Start time": "13:00", "End time": "15:30" });
	await phone.fill({ "Start time": "23:00" });
	await expect(phone.field("End date")).toHaveValue(TOMORROW);
	await expect(phone.field("End time")).toHaveValue("01:30");

	await phone.fill({ "End date": TODAY });
	await phone.tap("Save");
	await expect(phone.role("alert")).toHaveText([
		"Fill this in.",
		"Choose a category.",
		"The end is before the start.",
	]);

	await phone.fill({ Title: "Night shift", "End date": TOMORROW });
	await phone.tap("Close");
	await phone.answer("Keep editing");
	await phone.tap("New");
	await phone.fill({ Name: "Work" });
	await phone.save();
	await expect(phone.role("radio", "Work")).toBeChecked();

	await phone.button("Save").evaluate((button: HTMLElement) => [button.click(), button.click()]);
	await expect(phone.testId("dot")).toHaveCount(2);
	await expect
		.poll(() => user.all("event"))
		.toMatchObject([{ title: "Night shift", timeZone: "Asia/Tokyo" }]);
});

test("subtasks are dragged into order and deleted, and a deleted event comes back whole with Undo", async ({
	openPhone,
	user,
}) => {
	const eventId = await user.add("event", { categoryId: await user.add("category") });
	for (const [sortOrder, title] of ["One", "Two", "Three"].entries())
		await user.add("subtask", { eventId, title, sortOrder });
	const phone = await openPhone(user, { viewport: { width: 390, height: 1100 } });
	await phone.day(TODAY).click();
	await phone.tap(/^Lecture/);
	await phone.reorder("One", 120);
	await phone.tap("Remove Two");
	await phone.save();
	await expect(phone.text(/^(One|Two|Three)$/)).toHaveText(["Three", "One"]);

	await phone.tap(/^Lecture/);
	await phone.tap("Delete");
	await expect(phone.text("Lecture")).toBeHidden();
	await phone.tap("Undo");
	await expect(phone.text("0/2")).toBeVisible();
});
