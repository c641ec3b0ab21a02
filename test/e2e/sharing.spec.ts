import { registerCouple, registerUser } from "../support/ApiUser";
import { expect, test, TODAY } from "./fixtures";

/** Keeps every response and socket frame that a page receives from the API. */
function wiretap() {
	const received = [];
	function attach(page) {
		page.on(
			"response",
			(response) =>
				response.request().resourceType() === "xhr" && received.push(response.text().catch(() => "")),
		);
		page.on("websocket", (socket) => socket.on("framereceived", ({ payload }) => received.push(payload)));
	}
	return { attach, everything: async () => (await Promise.all(received)).join("\n") };
}

for (const [route, cutSocket] of [
	["over the socket", false],
	["with the socket cut", true],
]) {
	test(`Check 9: a shared event reaches the other member ${route}, and nothing private does`, async ({
		openPhone,
		backend,
		user,
	}) => {
		const secret = await user.add("category", { name: "Secret plans" });
		const secrets = [secret, user.login.email, "Secret", "7654321"];
		const keepSecrets = async () => {
			secrets.push(
				await user.add("event", { categoryId: secret, title: "Secret party" }),
				await user.add("goal", { name: "Secret ring" }),
			);
			secrets.push(await user.add("moneyRecord", { amount: 7_654_321 }));
		};
		await keepSecrets();

		const tap = wiretap();
		const a = await openPhone(user);
		const b = await openPhone(await registerUser(backend, { displayName: "Ben" }), {
			async prepare(page) {
				tap.attach(page);
				if (cutSocket) await page.routeWebSocket(/live/, (socket) => socket.close());
			},
		});

		await a.tab("Categories");
		await a.tap("New category");
		await a.fill({ Name: "Family" });
		await a.save();
		await a.tap("Share Family");
		await a.tap("Create invite code");
		await b.tab("Categories");
		await b.tap("Join with a code");
		await b.fill({ "Invite code": (await a.testId("invite-code").innerText()).toLowerCase() });
		await b.answer("Join");
		await expect(a.text("Ben")).toBeVisible();
		await a.answer("Close");
		await keepSecrets();

		await b.tab("Calendar");
		await a.tab("Calendar");
		await a.add("Event");
		await a.fill({ Title: "Picnic" });
		await a.choose("Family, shared");
		const stored = a.page.waitForResponse((response) => response.request().postData()?.includes("Picnic"));
		await a.save();
		await stored;

		// Five seconds pass on B's clock, which is when a device without a socket polls.
		if (cutSocket) await b.page.clock.runFor(5_000);
		await expect(b.text("Picnic")).toBeVisible({ timeout: cutSocket ? 2_500 : 5_000 });

		const received = await tap.everything();
		expect(/"type":"change".*Picnic/.test(received)).toBe(!cutSocket);
		for (const each of secrets) expect(received).not.toContain(each);
	});
}

test("Join has a message for each kind of bad code", async ({ openPhone, backend }) => {
	const owner = await registerUser(backend);
	const expired = await owner.api.createInvite(await owner.add("category"));
	backend.clock.ahead += 49 * 3_600_000;
	const { owner: host, member, family } = await registerCouple(backend);
	const used = await host.api.createInvite(await host.add("category"));
	await (await registerUser(backend)).api.join(used.code);

	const phone = await openPhone(member);
	await phone.tab("Categories");
	await phone.tap("Join with a code");
	for (const [{ code }, message] of [
		[{ code: "ZZZZZZ" }, "No invite has this code"],
		[expired, "has expired"],
		[used, "already been used"],
		[await host.api.createInvite(family), "already a member"],
	] as const) {
		await phone.fill({ "Invite code": code });
		await phone.tap("Join");
		await expect(phone.role("alert")).toContainText(message);
	}
});

test("a change that arrives while an editor is open wipes neither the typing nor itself", async ({
	openPhone,
	backend,
}) => {
	const { owner, member, family } = await registerCouple(backend);
	const eventId = await owner.add("event", { categoryId: family });
	const phone = await openPhone(member);
	await phone.tap(/^Lecture/);
	await phone.fill({ Notes: "Half a thought" });

	const heard = phone.page.waitForResponse(async (response) => (await response.text()).includes("Renamed"));
	await owner.edit("event", eventId, { title: "Renamed" });
	await heard;
	await phone.save();
	await expect
		.poll(() => owner.find("event", eventId))
		.toMatchObject({ title: "Renamed", notes: "Half a thought" });
});

test("saving what another member has just deleted offers to restore it", async ({ openPhone, backend }) => {
	const { owner, member, family } = await registerCouple(backend);
	const todoId = await owner.add("todo", { categoryId: family });
	const phone = await openPhone(member);
	await phone.tap(/^Buy milk/);
	await phone.fill({ Note: "Oat, please" });

	const heard = phone.page.waitForResponse(async (response) =>
		(await response.text()).includes('"deleted":true'),
	);
	await owner.edit("todo", todoId, { deleted: true });
	await heard;
	await phone.tap("Save");
	await phone.answer("Restore it and save");
	await expect.poll(() => owner.find("todo", todoId)).toMatchObject({ deleted: false, note: "Oat, please" });
});

test("members see who ticked a to-do, fill a goal together live, and each record their part of the purchase", async ({
	openPhone,
	backend,
}) => {
	const { owner, member, family } = await registerCouple(backend);
	await owner.add("todo", { categoryId: family });
	await owner.add("contribution", {
		goalId: await owner.add("goal", { sharedCategoryId: family }),
		amount: 4_000,
	});
	await member.edit("profile", member.id, { currency: "USD" });
	const [a, b] = [await openPhone(owner), await openPhone(member)];

	await b.role("checkbox", "Buy milk").click();
	await expect(a.text("Family · Done by Ben")).toBeVisible();

	for (const phone of [a, b]) {
		await phone.tab("WishList");
		await phone.tap(/^Laptop Shared/);
	}
	await b.tap("Add money");
	await expect(b.text(/This goal is in JPY, so it takes plain deposits only/)).toBeVisible();
	await b.fill({ Amount: "2500" });
	await b.answer("Add money");
	await expect(a.role("progressbar", "Laptop")).toHaveAttribute("aria-valuenow", "65");

	for (const [phone, opener, part] of [
		[a, "Bought it", "4000"],
		[b, "Record my part", "2500"],
	] as const) {
		await phone.tap(opener);
		await expect(phone.field("You paid")).toHaveValue(part);
		await phone.choose("Shopping");
		await phone.answer("Record the expense");
	}
	await expect(a.text("¥6,500 paid from savings")).toBeVisible();
});

test("a goal with another's money can only be archived, and a member who leaves can still take theirs out", async ({
	openPhone,
	backend,
}) => {
	const { owner, member, family } = await registerCouple(backend);
	await member.add("contribution", { goalId: await owner.add("goal", { sharedCategoryId: family }) });
	const [a, b] = [await openPhone(owner), await openPhone(member)];

	await a.tab("WishList");
	await a.tap(/^Laptop/);
	await a.tap("Edit goal");
	await a.tap("Delete");
	await a.answer("Archive");
	await expect(a.button("Put back on the wish list")).toBeVisible();

	await b.tab("Categories");
	await b.tap("Share Family");
	await b.tap("Leave category");
	await b.answer("Leave");
	await b.tab("WishList");
	await b.tap(/^Laptop ¥1,000 still yours Take out/);
	await b.tap("All");
	await b.answer("Take out");
	await expect(b.testId("leftover")).toHaveText("¥1,000");
	await expect(a.testId("saved")).toHaveText("¥0");
});

test("notifications stay off when refused; when allowed, a burst becomes one toast that opens the day", async ({
	openPhone,
	backend,
}) => {
	const { owner, member, family } = await registerCouple(backend);
	const phone = await openPhone(member);
	await phone.tab("Settings");
	const asked = phone.page.waitForEvent("dialog").then((dialog) => dialog.dismiss());
	await phone.role("switch", "Notifications").click();
	await asked;
	await expect(phone.role("switch", "Notifications")).not.toBeChecked();
	await expect(phone.role("alert")).toBeHidden();

	phone.page.once("dialog", (dialog) => dialog.accept());
	const registered = phone.page.waitForResponse((response) => response.request().method() === "PUT");
	await phone.role("switch", "Notifications").click();
	await registered;

	await phone.page.goto("about:blank");
	for (const title of ["Eggs", "Flour", "Sugar"])
		await owner.add("todo", { categoryId: family, title, date: "2027-01-20" });
	await phone.page.goto(backend.url);
	await expect(phone.day(TODAY)).toBeVisible();
	await expect(phone.text("Family · Aki made 3 changes")).toBeVisible();
	await phone.tap("Open");
	await expect(phone.role("heading", "Wednesday, January 20")).toBeVisible();
});

test("a half-typed private to-do stays private when something else is added to a shared category", async ({
	openPhone,
	backend,
}) => {
	const { owner } = await registerCouple(backend);
	const categoryId = await owner.add("category", { name: "Mine" });
	const phone = await openPhone(owner);
	await phone.day(TODAY).click();
	await phone.fill({ "Add a to-do": "Surprise" });
	await phone.tap("Add an event");
	await phone.fill({ Title: "Picnic" });
	await phone.choose("Family, shared");
	await phone.save();
	await phone.back();
	await expect.poll(() => owner.all("todo")).toMatchObject([{ title: "Surprise", categoryId }]);
});
