import { expect, test, TODAY, TOMORROW } from "./fixtures";

const hourOn = (day) => ({ startAt: `${day}T01:00:00.000Z`, endAt: `${day}T02:00:00.000Z` });

const dottedDays = (phone) =>
	phone.page
		.locator('[data-testid^="day-"]:has([data-testid="dot"])')
		.evaluateAll((cells) => cells.map((cell) => cell.dataset.testid.slice(9)));

async function openOccurrence(phone, day, title = "Lecture") {
	await phone.day(day).click();
	await phone.tap(new RegExp(`^${title}`));
}

async function saveFor(phone, scope) {
	await phone.tap("Save");
	await phone.answer(new RegExp(`^${scope}`));
}

let addSeries;
test.beforeEach(async ({ user }) => {
	const categoryId = await user.add("category");
	addSeries = (fields, kind = "event") => user.add(kind, { categoryId, ...fields });
});

for (const timezoneId of ["Asia/Tokyo", "America/Los_Angeles"]) {
	test(`Check 6: a monthly event on the 31st falls on the last day of February in ${timezoneId}`, async ({
		openPhone,
		user,
	}) => {
		const phone = await openPhone(user, { timezoneId });
		await phone.add("Event");
		await phone.fill({ Title: "Rent", "Start date": "2027-01-31" });
		await phone.choose("Monthly");
		await expect(phone.text("Every month on the 31st")).toBeVisible();
		await expect(phone.role("listitem")).toHaveText([
			"Sun, Jan 31",
			"Sun, Feb 28, the month’s last day",
			"Wed, Mar 31",
			"Fri, Apr 30, the month’s last day",
			"Mon, May 31",
		]);
		await phone.save();

		await phone.tap("Next month");
		await expect.poll(() => dottedDays(phone)).toEqual(["01-31", "02-28"]);
	});
}

test("Check 7: deleting one occurrence of a daily event removes only that date", async ({
	openPhone,
	user,
}) => {
	await addSeries({ rrule: "daily", repeatCount: 4 });
	const phone = await openPhone(user);
	await openOccurrence(phone, TOMORROW);
	await phone.tap("Delete");
	await phone.answer("This event");
	await phone.back();
	await expect.poll(() => dottedDays(phone)).toEqual(["01-07", "01-09", "01-10"]);

	await phone.tap("Undo");
	await expect.poll(() => dottedDays(phone)).toHaveLength(4);
});

test("the editor offers the rules that fit, says them as typed, and explains bad ones", async ({
	openPhone,
	user,
}) => {
	const phone = await openPhone(user);
	await phone.add("Event");
	await phone.fill({ Title: "Club", "Start date": "2027-01-29" });
	await phone.choose("Monthly");
	await expect(phone.role("radio", /^the /)).toHaveText(["the 29th", "the last Friday"]);
	await phone.choose("the last Friday");
	await phone.fill({ "Start date": "2027-01-12" });
	await expect(phone.role("radio", /^the /)).toHaveText(["the 12th", "the second Tuesday"]);

	await phone.choose("Weekly");
	await phone.role("checkbox", "Friday").click();
	await phone.choose("On a date");
	await phone.fill({ Every: "100", "Last date": "2027-01-11" });
	await phone.tap("Save");
	await expect(phone.role("alert")).toHaveText([
		"Enter a whole number from 1 to 99.",
		"The last date is before the start.",
	]);

	await phone.choose("After a count");
	await phone.fill({ Every: "２", "Number of times": "0" });
	await expect(phone.role("alert")).toHaveText(["Enter a whole number from 1 to 999."]);
	await phone.fill({ "Number of times": "3" });
	await expect(phone.text("Every 2 weeks on Tue, Fri, 3 times")).toBeVisible();
	await phone.save();
	await expect.poll(() => dottedDays(phone)).toEqual(["01-12", "01-15", "01-26"]);
});

test("one occurrence gets its own title and day, is marked as changed, and can be restored", async ({
	openPhone,
	user,
}) => {
	await addSeries({ rrule: "weekly", repeatCount: 3 });
	const phone = await openPhone(user);
	await openOccurrence(phone, "2027-01-14");
	await phone.fill({ Title: "Guest talk", "Start date": "2027-02-02" });
	await saveFor(phone, "This event");
	await phone.back();
	await expect.poll(() => dottedDays(phone)).toEqual(["01-07", "01-21", "02-02"]);

	await openOccurrence(phone, "2027-02-02", "Guest talk.*Changed");
	await expect(phone.text("Moved to Tue, Feb 2 · Guest talk")).toBeVisible();
	await phone.tap("Restore Thu, Jan 14");
	await expect(phone.field("Title")).toHaveValue("Lecture");
	await expect(phone.field("Start date")).toHaveValue("2027-01-14");
	await phone.tap("Close");
	await phone.back();
	await expect.poll(() => dottedDays(phone)).toEqual(["01-07", "01-14", "01-21"]);
});

test("saving all from a clamped occurrence keeps the first date, the 31st and the skips", async ({
	openPhone,
	user,
}) => {
	const eventId = await addSeries({ rrule: "monthly", ...hourOn("2026-12-31") });
	await user.add("eventException", { eventId, occurrenceDate: "2027-01-31" });
	const phone = await openPhone(user);
	await phone.tap("Next month");
	await openOccurrence(phone, "2027-02-28");
	await expect(phone.field("Start date")).toHaveValue("2027-02-28");
	await phone.fill({ Title: "Rent", "Start time": "18:00" });
	await saveFor(phone, "All events");
	await phone.back();

	await expect.poll(() => dottedDays(phone)).toEqual(["02-28"]);
	await phone.tap("Next month");
	await expect.poll(() => dottedDays(phone)).toEqual(["02-28", "03-31"]);
	await expect
		.poll(() => user.all("event"))
		.toMatchObject([{ title: "Rent", startAt: "2026-12-31T09:00:00.000Z" }]);
});

test("a series on the 30th that is split on 28 February still falls on 30 March", async ({
	openPhone,
	user,
}) => {
	await addSeries({ rrule: "monthly", ...hourOn("2027-01-30") });
	const phone = await openPhone(user);
	await phone.tap("Next month");
	await openOccurrence(phone, "2027-02-28");
	await phone.fill({ Title: "Seminar" });
	await saveFor(phone, "This and following");
	await phone.back();

	await phone.tap("Next month");
	await openOccurrence(phone, "2027-03-30", "Seminar");
	await phone.tap("Delete");
	await phone.answer("This and following events Stop from Tue, Mar 30");
	await expect
		.poll(() => user.all("event"))
		.toMatchObject([
			{ title: "Lecture", repeatUntil: "2027-02-27" },
			{ title: "Seminar", repeatUntil: "2027-03-29" },
		]);
});

test("a new rule says how many exceptions it would drop, and deleting all clears the calendar", async ({
	openPhone,
	user,
}) => {
	const eventId = await addSeries({ rrule: "daily", repeatUntil: "2027-01-21" });
	for (const occurrenceDate of [TOMORROW, "2027-01-09", "2027-01-14"])
		await user.add("eventException", { eventId, occurrenceDate });
	const phone = await openPhone(user);
	await phone.tap(/^Lecture/);
	await phone.choose("Weekly");
	await saveFor(phone, "All events");
	await expect(phone.role("heading", "Drop 2 skipped or changed dates?")).toBeVisible();
	await phone.answer("Save anyway");
	await expect.poll(() => dottedDays(phone)).toEqual(["01-07", "01-21"]);

	await phone.tap(/^Lecture/);
	await phone.tap("Delete");
	await phone.answer("All events");
	await expect.poll(() => dottedDays(phone)).toEqual([]);
});

test("subtasks are ticked per occurrence", async ({ openPhone, user }) => {
	const eventId = await addSeries({ rrule: "weekly" });
	for (const title of ["Read", "Solve", "Ask"]) await user.add("subtask", { eventId, title });
	const phone = await openPhone(user);
	await phone.day(TODAY).click();
	await phone.role("checkbox", "Solve").click();
	await expect(phone.text("1/3")).toBeVisible();
	await phone.back();
	await phone.day("2027-01-14").click();
	await expect(phone.text("0/3")).toBeVisible();
});

test("a repeating to-do is stopped from a day on, keeps its history, and can be unticked", async ({
	openPhone,
	user,
}) => {
	await user.add("todoCompletion", { todoId: await addSeries({ repeat: "daily" }, "todo") });
	const phone = await openPhone(user);
	await openOccurrence(phone, "2027-01-09", "Buy milk");
	await phone.tap("Delete");
	await phone.answer(/^Stop from Sat, Jan 9/);
	await phone.back();
	await expect.poll(() => dottedDays(phone)).toEqual(["01-07", "01-08"]);

	await expect(phone.role("checkbox", "Buy milk")).toBeChecked();
	await phone.role("checkbox", "Buy milk").click();
	await expect(phone.role("checkbox", "Buy milk")).not.toBeChecked();
});
