import { registerCouple } from "../support/ApiUser";
import { expect, test, TODAY } from "./fixtures";

const OFFLINE_BANNER = /^Offline\. Your changes are saved/;

test("Check 11: an expense added in airplane mode reaches a second device on reconnecting", async ({
	openPhone,
	user,
}) => {
	const [phone, second] = [await openPhone(user), await openPhone(user)];
	await phone.page.context().setOffline(true);
	await expect(phone.text(OFFLINE_BANNER)).toBeVisible();
	await phone.add("Money");
	await phone.fill({ Amount: "780" });
	await phone.choose("Eating out");
	await phone.save();
	await expect(phone.day(TODAY)).toContainText("−780");
	expect(await user.all("moneyRecord")).toEqual([]);

	await phone.page.context().setOffline(false);
	await expect(second.day(TODAY)).toContainText("−780");
	await expect(phone.text(OFFLINE_BANNER)).toBeHidden();
});

test("the app starts with no server, with its data and with Share and Join disabled", async ({
	openPhone,
	user,
}) => {
	await user.add("event", { categoryId: await user.add("category") });
	const phone = await openPhone(user);
	await expect(phone.text("Lecture")).toBeVisible();
	await phone.page.route(/\/(sync|auth|notices)/, (route) => route.abort());
	await phone.page.routeWebSocket(/live/, (socket) => socket.close());
	await phone.page.reload();

	await expect(phone.text("Lecture")).toBeVisible();
	await phone.tab("Categories");
	await expect(phone.button("Share Study")).toBeDisabled();
	await expect(phone.button("Join with a code")).toBeDisabled();
	await expect(phone.text("Sharing and joining need a connection.")).toBeVisible();
});

test("a member who is removed while offline finds their edit under Not synced, and refiles it", async ({
	openPhone,
	backend,
}) => {
	const { owner, member } = await registerCouple(backend);
	await member.add("category", { name: "Mine" });
	await member.invite(owner, await member.add("category", { name: "Club" }));
	const [a, b] = [await openPhone(owner), await openPhone(member)];
	await b.page.context().setOffline(true);
	await b.add("To-do");
	await b.fill({ Title: "Call the plumber" });
	await b.choose("Family, shared");
	await b.save();

	await a.tab("Categories");
	await a.tap("Share Family");
	await a.tap("Remove Ben");
	await a.answer("Remove");
	await expect(a.text("Ben")).toBeHidden();

	await b.page.context().setOffline(false);
	await b.tap("1 change could not be synced");
	await expect(b.text("Call the plumber")).toBeVisible();
	await b.tap("Refile");
	await expect(b.button("Club Everyone in Club will see this.")).toBeVisible();
	await b.answer("Mine");
	await b.back();
	await expect(b.button("Call the plumber Mine")).toBeVisible();
	expect(await owner.all("todo")).toEqual([]);
});

test("a second tab says that the first has the data open", async ({ openPhone, backend, user }) => {
	const second = await (await openPhone(user)).page.context().newPage();
	await second.goto(backend.url);
	await expect(second.getByText(/open in another tab/)).toBeVisible();
});
