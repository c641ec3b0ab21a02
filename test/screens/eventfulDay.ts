import { expect } from "@playwright/test";
import type { ApiUser } from "../support/ApiUser";
import type { Phone } from "../support/Phone";
import type { Visit } from "./tour";

/** Takes an empty account through the states that the ordinary tour never meets. */
export async function tourEventfulDay(phone: Phone, visit: Visit, today: string, user: ApiUser) {
	const categoryId = await user.add("category");
	const goalId = await user.add("goal", { icon: "💻" });
	await user.add("moneyRecord", { amount: 4_200, localDate: today });
	await phone.tab("Money");
	await expect(phone.text("Balance")).toBeVisible();
	await visit("negative-balance");

	await phone.tab("WishList");
	await expect(phone.text("Laptop")).toBeVisible();
	const allocation = { amount: 10_000, localDate: today, fromLeftoverMonth: today.slice(0, 7) };
	await user.add("contribution", { goalId, ...allocation });
	await expect(phone.text("Goal reached!")).toBeVisible();
	await visit("celebration");
	await expect(phone.text("Goal reached!")).toBeHidden();
	await visit("over-allocated");

	await phone.tab("Calendar");
	await phone.page.context().setOffline(true);
	await phone.add("To-do");
	await phone.fill({ Title: "Return the library books" });
	await phone.save();
	await phone.role("checkbox", "Study").click();
	await visit("offline-and-filtered");

	await user.edit("category", categoryId, { deleted: true });
	await phone.page.context().setOffline(false);
	await phone.tap("1 change could not be synced");
	await visit("refused-change");
}
