import { AxeBuilder } from "@axe-core/playwright";
import { sampleData } from "../screens/dataSets";
import { tourEventfulDay } from "../screens/eventfulDay";
import { tourEmpty, tourSignedIn, tourSignedOut } from "../screens/tour";
import { expect, test, TODAY } from "./fixtures";

test.slow();

const auditOf =
	({ page }) =>
	async (screen) => {
		const { violations } = await new AxeBuilder({ page })
			.setLegacyMode()
			.options({ resultTypes: ["violations"] })
			.analyze();
		const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
		expect
			.soft(
				serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
				screen,
			)
			.toEqual([]);
	};

for (const colorScheme of ["light", "dark"]) {
	const look = { colorScheme, reducedMotion: "reduce" };

	test(`axe finds no serious fault on any screen in ${colorScheme}`, async ({ openPhone, backend }) => {
		const { login, marks } = await sampleData(backend, TODAY);
		const phone = await openPhone({ login }, look);
		await tourSignedIn(phone, auditOf(phone), TODAY, marks);
	});

	test(`axe finds no serious fault before sign-in, on empty screens or in trouble in ${colorScheme}`, async ({
		openPhone,
		user,
	}) => {
		const phone = await openPhone(undefined, look);
		await tourSignedOut(phone, auditOf(phone));
		await phone.signIn(user.login);
		await tourEmpty(phone, auditOf(phone), TODAY);
		await tourEventfulDay(phone, auditOf(phone), TODAY, user);
	});
}
