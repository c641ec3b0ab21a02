import {
	dayOfMonth,
	exceptionId,
	monthOf,
	monthRange,
	shiftDay,
	shiftMonth,
	weekdayOf,
	type Day,
} from "@dayjar/domain";
import { CATEGORY_SWATCHES } from "../../src/theme/palette";
import type { Diary } from "./Diary";

export interface SharedIds {
	family: string;
	trip: string;
}

const { blue, orange, green, pink, teal } = CATEGORY_SWATCHES;

const monthEnd = (day: Day, monthsAhead = 0): Day => monthRange(shiftMonth(monthOf(day), monthsAhead)).to;

function mikasPlans(diary: Diary, { family }: SharedIds): void {
	const { today } = diary;
	const study = diary.add("category", { name: "Study", color: blue, sortOrder: 0 });
	const work = diary.add("category", { name: "Work", color: orange, sortOrder: 1 });
	diary.add("category", { name: "Family", color: pink, sortOrder: 2 }, family);
	const club = diary.add("category", { name: "Climbing", color: green, sortOrder: 3 });

	const lecture = diary.event(study, "Statistics lecture", diary.firstWeekday(1), [10, 11.5], {
		rrule: "weekly",
		repeatWeekdays: [1, 4],
	});
	const occurrenceDate = diary.inDays(15 - weekdayOf(today));
	diary.add(
		"eventException",
		{ eventId: lecture, occurrenceDate, kind: "skipped" },
		exceptionId(lecture, occurrenceDate),
	);
	diary.event(work, "Café shift", diary.firstWeekday(2), [13, 18], {
		rrule: "weekly",
		repeatWeekdays: [2, 5],
	});
	diary.event(club, "Bouldering", diary.firstWeekday(6), [10, 12], { rrule: "weekly", repeatEvery: 2 });
	diary.event(family, "Rent due", monthEnd(diary.firstDay), undefined, { rrule: "monthly", repeatDay: 31 });
	diary.event(family, "Sam’s birthday", diary.inDays(12), undefined, { rrule: "yearly" });
	diary.subtasks(
		diary.event(study, "Thesis meeting", today, [15, 16]),
		2,
		"Send chapter two",
		"Print the figures",
		"List open questions",
		"Agree on a deadline",
		"Book the next slot",
	);
	diary.subtasks(
		diary.event(family, "Dinner with Sam’s parents", diary.inDays(3), [18.5, 21]),
		1,
		"Book a table",
		"Pick up flowers",
	);

	const vocabulary = diary.add("todo", {
		categoryId: study,
		title: "Review flashcards",
		date: diary.inDays(-4),
		repeat: "daily",
		repeatUntil: diary.inDays(4),
	});
	for (const days of [-4, -3, -1])
		diary.add("todoCompletion", { todoId: vocabulary, date: diary.inDays(days) });
	diary.add("todo", {
		categoryId: family,
		title: "Water the plants",
		date: diary.firstWeekday(weekdayOf(today)),
		repeat: "weekly",
	});
	diary.add("todo", { categoryId: work, title: "Send next month’s availability", date: diary.inDays(1) });
}

function mikasMoney(diary: Diary, { family, trip }: SharedIds): void {
	for (const day of diary.pastDays) {
		const [date, weekday] = [dayOfMonth(day), weekdayOf(day)];
		if (date === 1) diary.money("Salary", diary.price(148_000, 156_000), day, "Café pay");
		if (date === 2) diary.money("Transport", 7_800, day, "Commuter pass");
		if (date === 4) diary.money("Bills", 3_980, day, "Phone");
		if (date % 13 === 5) diary.money("Fun", diary.price(1_800, 3_200), day, "Climbing gym");
		if (date === 20) diary.money("Shopping", diary.price(4_000, 9_000), day, "Books");
		if (weekday === 3 || weekday === 7) diary.money("Groceries", diary.price(1_900, 3_900), day, "", family);
		if (weekday === 4 || day === diary.today)
			diary.money("Eating out", diary.price(780, 1_450), day, "Lunch");
		if (day === monthEnd(day)) diary.money("Housing", 45_000, day, "Rent", family);
	}
	for (const [name, amount] of Object.entries({
		Groceries: 28_000,
		"Eating out": 8_000,
		Transport: 10_000,
		Bills: 4_000,
		Fun: 8_000,
	})) {
		diary.limit(name, amount);
	}

	const { today } = diary;
	diary.saveMonthly(
		diary.goal({ name: "New laptop", icon: "💻", target: 150_000, deadline: monthEnd(today, 6) }),
		16_000,
		15_000,
		18_000,
	);
	diary.goal(
		{
			name: "Hokkaido trip",
			icon: "✈️",
			target: 180_000,
			deadline: monthEnd(today, 4),
			sharedCategoryId: family,
		},
		trip,
	);
	diary.saveMonthly(trip, 10_000, 12_000, 10_000);
	diary.saveMonthly(diary.goal({ name: "Rainy-day fund", icon: "☂️", target: 60_000 }), 3_000, 4_000, 5_000);
	diary.saveMonthly(diary.goal({ name: "Climbing shoes", icon: "👟", target: 18_000 }), 9_000, 9_000);
}

export function mikasLife(diary: Diary, shared: SharedIds): void {
	mikasPlans(diary, shared);
	mikasMoney(diary, shared);
}

export function samsLife(diary: Diary, { family, trip }: SharedIds): void {
	const office = diary.add("category", { name: "Office", color: teal });
	diary.event(office, "Team planning", diary.firstWeekday(1), [9.5, 10.5], { rrule: "weekly" });
	diary.event(family, "Film night", shiftDay(diary.today, 1), [20, 22.5]);
	diary.add("todo", { categoryId: family, title: "Pick up the parcel", date: diary.today });

	for (const day of diary.pastDays) {
		const [date, weekday] = [dayOfMonth(day), weekdayOf(day)];
		if (date === 1) diary.money("Salary", 236_000, day);
		if (date === 5) diary.money("Bills", diary.price(8_000, 12_000), day, "Electricity", family);
		if (weekday === 6) diary.money("Groceries", diary.price(3_500, 6_500), day, "", family);
		if (weekday === 2) diary.money("Eating out", diary.price(900, 1_600), day, "Lunch");
		if (day === monthEnd(day)) diary.money("Housing", 70_000, day, "Rent", family);
	}
	diary.saveMonthly(trip, 25_000, 25_000, 30_000);
	diary.saveMonthly(diary.goal({ name: "Road bike", icon: "🚲", target: 220_000 }), 30_000, 30_000, 30_000);
}
