import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
import { registerUser } from "../support/ApiUser";
import { backend, fill, gone, launchApp, tap } from "./launchApp";

let user, categoryId;

beforeEach(async () => {
	user = await registerUser(backend);
	categoryId = await user.add("category");
});
afterEach(() => jest.restoreAllMocks());

const onServer = (kind, records) => waitFor(async () => expect(await user.all(kind)).toMatchObject(records));

/** Answers the platform's own picker with an instant. */
async function pick(label: RegExp, reading: string) {
	const open = jest.spyOn(DateTimePickerAndroid, "open").mockImplementation(() => undefined);
	await tap(label);
	if (Platform.OS === "android") {
		const [options] = open.mock.lastCall;
		expect(options).toMatchObject({
			timeZoneName: options.mode === "date" ? "Asia/Tokyo" : "UTC",
			is24Hour: true,
		});
		act(() => options.onValueChange({}, new Date(reading)));
	} else {
		fireEvent(await screen.findByTestId("system-picker"), "change", {
			nativeEvent: { timestamp: Date.parse(reading), utcOffset: 0 },
		});
		await tap("Done");
		await gone("Done");
	}
}

/** Android's back button, or the editor's close button on iOS. */
const goBack = () =>
	Platform.OS === "android" ? act(() => DeviceEventEmitter.emit("hardwareBackPress")) : tap("Close");

test("an event made with the system's pickers shows on the calendar and reaches the server", async () => {
	await launchApp(user);
	await tap("Add");
	await tap("Event");
	await fill("Title", "Exam");
	await pick(/^Start date/, "2027-01-20T00:30+09:00");
	await pick(/^Start time/, "2027-01-07T14:30Z");
	await tap("Save");

	expect(await screen.findByLabelText("Wednesday, January 20, Study")).toBeOnTheScreen();
	await onServer("event", [
		{ title: "Exam", startAt: "2027-01-20T05:30:00.000Z", endAt: "2027-01-20T06:30:00.000Z" },
	]);
});

test("when the device's database write fails, the editor says so and keeps the input", async () => {
	const phone = await launchApp(user);
	await tap("Money", "tab");
	await tap("New record");
	await fill("Amount", "1,280");
	await tap("Groceries", "radio");

	phone.diskFull = true;
	await tap("Save");
	expect(await screen.findByText(/could not store that/)).toBeOnTheScreen();
	expect(screen.getByLabelText("Amount")).toHaveDisplayValue("1,280");

	phone.diskFull = false;
	await tap("Save");
	expect(await screen.findByRole("adjustable", { name: "Balance" })).toHaveAccessibilityValue({
		text: "−¥1,280 on Jan 7",
	});
	await onServer("moneyRecord", [{ amount: 1_280 }]);
});

test("going back from an editor with changes asks first, in a sheet over the editor", async () => {
	await user.add("todo", { categoryId });
	await launchApp(user);
	await tap(/^Buy milk/);
	await fill("Title", "Buy bread");

	await goBack();
	await tap("Keep editing");
	await gone("Discard your changes?");
	expect(screen.getByLabelText("Title")).toHaveDisplayValue("Buy bread");

	await goBack();
	await tap("Discard");
	await gone("Edit to-do");
	expect(screen.getByText("Buy milk")).toBeOnTheScreen();
});

test("a screen reader moves an allocation slider, and going back asks in a sheet over the sheet", async () => {
	await user.add("moneyRecord", { type: "income", amount: 3_000, budgetCategoryId: user.budgets.Salary });
	await user.add("goal", { target: 3_000 });
	await launchApp(user);
	await tap("Wish list", "tab");
	await tap("Allocate leftover");
	fireEvent(await screen.findByLabelText("Share for Laptop"), "accessibilityAction", {
		nativeEvent: { actionName: "increment" },
	});

	await goBack();
	await tap("Keep editing");
	await gone("Discard your changes?");
	expect(screen.getByLabelText("Amount for Laptop")).toHaveDisplayValue("200");
	await tap("By priority");
	await tap("Allocate ¥3,000");
	expect(await screen.findByText("Goal reached!")).toBeOnTheScreen();
	await onServer("contribution", [{ amount: 3_000, fromLeftoverMonth: "2027-01" }]);
});

test("turning notifications on registers the device; a message becomes a toast, and a tap opens its day", async () => {
	const { notifiers } = await launchApp(user);
	await tap("Settings", "tab");
	fireEvent(await screen.findByLabelText("Notifications"), "valueChange", true);
	await waitFor(() => expect(notifiers[0].registrations).toEqual([expect.any(String)]));

	act(() => notifiers[0].fire({ title: "Family", body: "Ben updated “Picnic”", day: "2027-01-09" }));
	expect(screen.getByText("Family · Ben updated “Picnic”")).toBeOnTheScreen();
	await tap("Open");
	expect(await screen.findByText("Saturday, January 9")).toBeOnTheScreen();

	act(() => notifiers[0].tap("2027-01-12"));
	expect(await screen.findByText("Tuesday, January 12")).toBeOnTheScreen();
});

test("a screen that throws shows a way back", async () => {
	jest.spyOn(console, "error").mockImplementation(() => undefined);
	await user.add("todo", { categoryId });
	await launchApp(user, {
		DateTimeInput() {
			throw new Error("Broken on purpose");
		},
	});
	await tap(/^Buy milk/);
	expect(await screen.findByText(/This screen ran into a problem/)).toBeOnTheScreen();
	await tap("Back");
	expect(await screen.findByText("Buy milk")).toBeOnTheScreen();
});
