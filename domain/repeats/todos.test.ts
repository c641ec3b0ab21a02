import { expect, test } from "vitest";
import { isLive, latestCompletion, reviseTodo, stopTodoFrom, todoSchedule, todoTick } from "..";
import { Notebook } from "../../test/support/Notebook";

function withTodo(repeat) {
	const book = new Notebook();
	const { records } = book;
	const todo = book.add("todo", { date: "2027-01-04", repeat });
	return {
		book,
		todo,
		tick: (date, done = true, now = book.now) => book.commit(todoTick(records, todo.id, { date, done, now })),
		revise: (date, edit) =>
			book.commit(reviseTodo(records, todo, { ...todo, date }, { ...todo, date, ...edit })),
		/** The days of January on which it shows, with ✓ where ticked. */
		january: () =>
			records
				.all("todo")
				.filter(isLive)
				.flatMap((each) =>
					todoSchedule(each)
						.between({ from: "2027-01-01", to: "2027-01-31" })
						.map(
							(day) =>
								day.slice(8) +
								(latestCompletion(records.childrenOf("todoCompletion", each.id), day)?.done ? "✓" : ""),
						),
				)
				.sort(),
	};
}

test("a tick belongs to its own day, and can be taken back", () => {
	const { tick, january } = withTodo("weekly");
	tick("2027-01-04");
	tick("2027-01-11");
	tick("2027-01-11", false);
	expect(january()).toEqual(["04✓", "11", "18", "25"]);
});

test("an untick overrules a tick from a clock that ran a year fast", () => {
	const { tick, january } = withTodo("none");
	tick("2027-01-04", true, Date.parse("2028-01-07"));
	tick("2027-01-04", false);
	expect(january()).toEqual(["04"]);
});

test("a one-off to-do takes its tick to a corrected date", () => {
	const { tick, revise, january } = withTodo("none");
	tick("2027-01-04");
	revise("2027-01-04", { date: "2027-01-03" });
	expect(january()).toEqual(["03✓"]);
});

test("stopping from a day on keeps the history", () => {
	const { book, todo, tick, january } = withTodo("daily");
	tick("2027-01-05");
	book.commit(stopTodoFrom(todo, "2027-01-07"));
	expect(january()).toEqual(["04", "05✓", "06"]);
});

test("a new schedule begins after the last tick, so no ticked day disappears", () => {
	const { tick, revise, january } = withTodo("daily");
	tick("2027-01-05");
	tick("2027-01-07");
	revise("2027-01-06", { repeat: "weekly" });
	expect(january()).toEqual(["04", "05✓", "06", "07✓", "13", "20", "27"]);
});

test("a weekly to-do can move to an earlier weekday", () => {
	const { tick, revise, january } = withTodo("weekly");
	tick("2027-01-04");
	revise("2027-01-11", { date: "2027-01-09" });
	expect(january()).toEqual(["04✓", "09", "16", "23", "30"]);
});

test("a new title from a later day neither splits nor moves it", () => {
	const { book, revise } = withTodo("weekly");
	revise("2027-01-18", { title: "Buy oat milk" });
	expect(book.records.all("todo")).toMatchObject([{ title: "Buy oat milk", date: "2027-01-04" }]);
});
