import { expect, test, TODAY } from "./fixtures";

async function askForCalendars(phone, answer: "accept" | "dismiss") {
	await phone.tab("Settings");
	phone.page.once("dialog", (dialog) => dialog[answer]());
	await phone.role("switch", "Show device events").click();
}

async function expectNoDeviceEvents(phone) {
	await expect(phone.text("Allow calendar access to show device events")).toBeVisible();
	await expect(phone.button("Open system settings")).toBeVisible();
	await phone.tab("Calendar");
	await expect(phone.role("checkbox", /Device|Holidays/)).toHaveText(["Holidays"]);
	await expect(phone.button(/, Device/)).toHaveCount(0);
}

test("Check 10: with calendar access denied, Settings explains and no device events appear", async ({
	openPhone,
	user,
}) => {
	const phone = await openPhone(user);
	await askForCalendars(phone, "dismiss");
	await expectNoDeviceEvents(phone);
});

test("device events show read-only, follow the month, are in no request, and go when access is revoked", async ({
	openPhone,
	user,
}) => {
	await user.add("category");
	const sent = [];
	const phone = await openPhone(user, {
		prepare(page) {
			page.on("request", (request) => sent.push(request.url(), request.postData()));
			page.on("websocket", (socket) => socket.on("framesent", ({ payload }) => sent.push(payload)));
		},
	});
	await askForCalendars(phone, "accept");
	await phone.role("switch", "Neighbourhood").click();
	await phone.tab("Calendar");
	for (let month = 0; month < 3; month++) await phone.tap("Next month");
	await expect(phone.testId("dot")).toHaveCount(6);

	await phone.day("2027-04-14").click();
	await expect(phone.text("Choir practice")).toBeVisible();
	await expect(phone.button(/Choir/)).toBeHidden();
	await phone.field("Add a to-do").pressSequentially("Bring the score\n");
	await expect.poll(() => sent.join()).toContain("Bring the score");
	expect(sent.join()).not.toMatch(/choir|market|personal/i);

	await phone.back();
	await phone.tab("Settings");
	await phone.page.evaluate(() => {
		localStorage.setItem("permission.calendar", '"denied"');
		document.dispatchEvent(new Event("visibilitychange"));
	});
	await expectNoDeviceEvents(phone);
});

test("holidays follow the region, sit under their own chip, and can be turned off", async ({
	openPhone,
	user,
}) => {
	const phone = await openPhone(user);
	await phone.tab("Settings");
	await phone.tap("Holiday region United States");
	await phone.fill({ Search: "jap" });
	await phone.choose("Japan");
	await phone.tab("Calendar");
	await phone.day("2027-01-11").click();
	await expect(phone.text("Coming of Age Day")).toBeVisible();
	await phone.back();

	await phone.role("checkbox", "Holidays").click();
	await expect(phone.day("2027-01-11")).toHaveText("11");
	await phone.tab("Settings");
	await phone.role("switch", "Show holidays").click();
	await phone.tab("Calendar");
	await expect(phone.role("checkbox", "Holidays")).toBeHidden();
});

test("a new currency relabels nothing, and totals say what they leave out", async ({ openPhone, user }) => {
	await user.add("moneyRecord");
	const phone = await openPhone(user);
	await phone.tab("Settings");
	await phone.tap("Currency JPY");
	await phone.fill({ Search: "euro" });
	await phone.choose("Euro EUR");

	await phone.tab("Money");
	await phone.tap("New record");
	await phone.fill({ Amount: "14,99" });
	await phone.choose("Fun");
	await phone.save();
	await expect(phone.role("group", /^Expenses, €14\.99/)).toBeVisible();
	await expect(phone.text("1 record in JPY is not counted.")).toBeVisible();
	await expect(phone.button("Groceries −¥500")).toBeVisible();
});

test("name, theme, first day and language are kept across a restart", async ({ openPhone, user }) => {
	const phone = await openPhone(user);
	await phone.tab("Settings");
	await phone.tap(/^Aki/);
	await phone.fill({ Name: "Akiko" });
	await phone.save();
	for (const [setting, choice] of [
		[/^Theme/, "Dark"],
		[/^First day/, "Monday"],
		[/^Language/, "日本語"],
	]) {
		await phone.tap(setting);
		await phone.answer(choice);
	}
	await expect(phone.role("heading", "設定")).toBeVisible();
	await phone.page.reload();

	await expect(phone.role("heading", "ようこそ、Akikoさん")).toHaveCSS("color", "rgb(217, 224, 238)");
	await expect(phone.day(TODAY)).toHaveAccessibleName("1月7日(木), 今日");
	await expect(phone.page.getByTestId(/^day-/).first()).toHaveText("28");
});
