import { LIMITS, monthOf, monthRange, daysIn, shiftDay } from "@dayjar/domain";
import { Diary } from "../../dev/sample/Diary";
import { TEST_LOGINS } from "../../dev/sample/logins";
import { pushAll, seedSampleUsers } from "../../dev/sample/seed";
import { CATEGORY_SWATCHES } from "../../src/theme/palette";
import { registerUser } from "../support/ApiUser";
import { PHONE } from "../support/Phone";

export async function sampleData(backend, today) {
	await seedSampleUsers(backend.http, PHONE.timezoneId, today);
	const marks = {
		event: "Thesis meeting",
		series: "Rent due",
		seriesDay: monthRange(monthOf(today)).to,
		todo: "Review flashcards",
		expense: "Lunch",
		goal: "Hokkaido trip",
		category: "Family",
	};
	return { login: TEST_LOGINS[0], marks };
}

const longest = (start: string, length: number) =>
	`${start} ${"with a wonderfully long name ".repeat(4)}`.slice(0, length - 1) + "W";

/** Twelve categories, fifteen items a day, the longest names and the largest amounts. */
export async function crowdedData(backend, today) {
	const user = await registerUser(backend, { displayName: longest("Maximiliane", LIMITS.name) });
	const partner = await registerUser(backend, { displayName: longest("Bartholomew", LIMITS.name) });
	const month = monthRange(monthOf(today));
	const marks = {
		event: longest("Workshop", LIMITS.title),
		series: longest("Mortgage", LIMITS.title),
		seriesDay: month.to,
		todo: longest("Errand", LIMITS.title),
		expense: longest("Receipt", LIMITS.title),
		goal: longest("Houseboat", LIMITS.name),
		category: longest("Household", LIMITS.categoryName),
	};

	const diary = new Diary(today, PHONE.timezoneId, await user.all("budgetCategory"));
	const categories = Object.entries(CATEGORY_SWATCHES).map(([name, color], sortOrder) =>
		diary.add("category", { name: sortOrder === 0 ? marks.category : `The ${name} one`, color, sortOrder }),
	);
	const [shared] = categories;
	for (const [index, day] of daysIn(month).entries()) {
		categories
			.slice(index % 3)
			.forEach((categoryId, hour) =>
				diary.event(categoryId, `Meeting ${hour + 1}`, day, [8 + hour, 9 + hour]),
			);
		diary.money(
			index % 3 === 2 ? "Groceries" : "Salary",
			LIMITS.amount,
			day,
			day === today ? marks.expense : "",
			shared,
		);
	}
	diary.subtasks(
		diary.event(shared, marks.event, today, [6, 7]),
		1,
		longest("First", LIMITS.title),
		longest("Second", LIMITS.title),
	);
	const eventId = diary.event(shared, marks.series, month.to, undefined, {
		rrule: "monthly",
		repeatDay: 31,
		repeatCount: 999,
	});
	diary.add("eventException", {
		eventId,
		occurrenceDate: monthRange(monthOf(shiftDay(month.to, 1))).to,
		kind: "skipped",
	});
	for (const title of [marks.todo, "Stretch", "Read"])
		diary.add("todo", { categoryId: shared, title, date: month.from, repeat: "daily" });
	diary.limit("Groceries", LIMITS.amount);

	const goalId = diary.goal({
		name: marks.goal,
		target: LIMITS.amount,
		deadline: month.to,
		sharedCategoryId: shared,
	});
	diary.add("contribution", { goalId, amount: 44_444_444, localDate: today });
	diary.goal({
		name: longest("Sabbatical", LIMITS.name),
		target: LIMITS.amount,
		deadline: shiftDay(today, -40),
	});
	await pushAll(user.api, diary.changes);

	await user.invite(partner, shared);
	await partner.add("contribution", { goalId, amount: 33_333_333, localDate: today });
	await partner.add("moneyRecord", { categoryId: shared, amount: LIMITS.amount, localDate: today });
	return { login: user.login, marks };
}
