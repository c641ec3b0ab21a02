export const DAY = "2027-01-07";

/** The least that each kind of record needs, apart from its parent. */
export const sampleFields = (kind, budgetCategoryId?) =>
	({
		category: { name: "Study", color: "#3B82F6" },
		event: {
			title: "Lecture",
			startAt: `${DAY}T01:00:00.000Z`,
			endAt: `${DAY}T02:00:00.000Z`,
			timeZone: "Asia/Tokyo",
		},
		eventException: { occurrenceDate: DAY, kind: "skipped" },
		subtask: { title: "Read the notes" },
		subtaskCompletion: { date: DAY },
		todo: { title: "Buy milk", date: DAY },
		todoCompletion: { date: DAY },
		budgetCategory: { name: "Books" },
		budgetLimit: { month: "2027-01", amount: 30_000 },
		moneyRecord: { type: "expense", amount: 500, localDate: DAY, budgetCategoryId },
		goal: { name: "Laptop", target: 10_000 },
		contribution: { amount: 1_000, localDate: DAY },
	})[kind];
