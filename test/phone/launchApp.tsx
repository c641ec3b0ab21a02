import { request as nodeRequest } from "node:http";
import { text } from "node:stream/consumers";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { AxiosError } from "axios";
import App from "../../App";
import { FakePushNotifier } from "../../dev/app/FakePushNotifier";
import { standInCalendar } from "../../dev/app/standInCalendar";
import { standInIdentity } from "../../dev/app/standInIdentity";
import { standInPermission } from "../../dev/app/standInPermission";
import SystemDateTimeInput from "../../src/components/forms/SystemDateTimeInput";
import { createHttp } from "../../src/services/api/http";
import { Credentials } from "../../src/services/Credentials";
import { keyValueStore, sqlConnection } from "../support/nodeSqlite";

/** The presets have no working XMLHttpRequest, so axios goes through Node's own client. */
async function overNode(config) {
	const url = `${config.baseURL}${config.url}?since=${config.params?.since ?? ""}`;
	const reply: any = await new Promise((resolve, reject) => {
		nodeRequest(url, { method: config.method, headers: config.headers.toJSON(), agent: false }, resolve)
			.on("error", reject)
			.end(config.data);
	});
	const response = { config, status: reply.statusCode, headers: reply.headers, data: await text(reply) };
	if (response.status >= 400) throw new AxiosError("Refused", undefined, config, undefined, response);
	return response;
}

export const backend = { http: createHttp(process.env.TEST_SERVER_URL, overNode) };

/** Renders the whole app on 7 January 2027, already signed in as the user. */
export async function launchApp(user, replacements = {}) {
	const phone = { diskFull: false, notifiers: [] as FakePushNotifier[] };
	const storage = keyValueStore();
	const granted = standInPermission(storage, "everything", async () => true);
	const clockError = Date.parse("2027-01-07T10:00:00+09:00") - Date.now();
	const database = sqlConnection(undefined, () => {
		if (phone.diskFull) throw new Error("database or disk is full");
	});

	const services = {
		...backend,
		storage,
		secrets: keyValueStore(),
		openDatabase: async () => database,
		openSocket: () => ({ close: () => undefined }),
		onNetworkChange: () => () => undefined,
		now: () => Date.now() + clockError,
		deviceCalendar: standInCalendar(granted),
		identity: standInIdentity(backend.http),
		DateTimeInput: SystemDateTimeInput,
		createPushNotifier(inbox) {
			phone.notifiers.unshift(new FakePushNotifier(inbox, granted));
			return phone.notifiers[0];
		},
		...replacements,
	};

	await new Credentials(services).write(user);
	// Sync redraws the app at moments of its own, which no `act` can wrap.
	globalThis.IS_REACT_ACT_ENVIRONMENT = false;
	render(<App services={services} />);
	await screen.findByRole("checkbox", { name: "Study" });
	return phone;
}

export async function tap(name: string | RegExp, role = "button") {
	fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}

export const fill = async (label: string, value: string) =>
	fireEvent.changeText(await screen.findByLabelText(label), value);

export const gone = (title: string) => waitFor(() => expect(screen.queryByText(title)).not.toBeOnTheScreen());
