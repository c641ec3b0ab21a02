import { expect, test, TODAY } from "./fixtures";

let phone;

test.beforeEach(async ({ openPhone, user }) => {
	const categoryId = await user.add("category");
	await user.add("category", { name: "Work", color: "#F0700F", sortOrder: 1 });
	for (const kind of ["event", "todo", "moneyRecord"]) await user.add(kind, { categoryId });
	phone = await openPhone(user);
	await phone.tab("Categories");
});

test("a category is renamed, recoloured and reordered", async () => {
	await phone.tap("Study");
	await phone.fill({ Name: "School" });
	await phone.choose("Red");
	await phone.save();
	await phone.reorder("School", 90);

	await phone.tab("Calendar");
	await expect(phone.role("checkbox", /School|Work/)).toHaveText(["Work", "School"]);
	await expect(phone.testId("dot")).toHaveCSS("background-color", "rgb(239, 68, 68)");
});

test("a long list scrolls while a row is held at its edge", async ({ user }) => {
	for (let place = 2; place < 16; place++)
		await user.add("category", { name: `Club ${place}`, sortOrder: place });
	await expect(phone.button("Club 15")).toBeAttached();
	await phone.reorder("Study", 90);

	await phone.button("Reorder Study").hover();
	await phone.page.mouse.down();
	await phone.page.mouse.move(350, 770, { steps: 20 });
	await expect(phone.button("Club 15")).toBeInViewport();
});

test("deleting a category can move its items to another", async () => {
	await phone.tap("Study");
	await phone.tap("Delete");
	await phone.answer("Move to Work");
	await phone.tab("Calendar");
	await expect(phone.button(/^(Lecture|Buy milk|Groceries).*Work/)).toHaveText([/Lecture/, /Buy milk/]);
});

test("deleting a category with its items keeps the money, and Undo brings everything back", async ({
	user,
}) => {
	await phone.tap("Study");
	await phone.tap("Delete");
	await expect(phone.text(/holds 2 events and to-dos. Money records and goals are kept/)).toBeVisible();
	await phone.answer("Delete its events and to-dos too");
	await phone.tab("Calendar");
	await expect(phone.day(TODAY)).toHaveAccessibleName("Thursday, January 7, Today, −¥500");
	await expect.poll(() => user.all("moneyRecord")).toMatchObject([{ categoryId: null }]);

	await phone.tap("Undo");
	await expect(phone.button(/^(Lecture|Buy milk|Groceries).*Study/)).toHaveCount(3);
});
