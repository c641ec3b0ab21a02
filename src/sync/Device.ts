import type { SignedIn } from "@dayjar/domain";
import { createNanoEvents } from "nanoevents";
import { Database } from "../database/Database";
import { eraseUnsentEdits } from "../database/unsentEdits";
import { createAuthApi, type AuthApi } from "../services/api/authApi";
import { TokenKeeper } from "../services/api/TokenKeeper";
import { Credentials } from "../services/Credentials";
import type { SyncServices } from "../services/types";
import { storedQueue } from "./SendQueue";
import { openSession, type Session } from "./Session";

/** Signs users in and out on this device. At most one session is open. */
export class Device {
	/** `expired`: the server ended the session. That user's unsent edits wait here for their return. */
	readonly events = createNanoEvents<{ expired: () => void }>();
	readonly auth: AuthApi;
	session: Session | undefined;
	private readonly credentials: Credentials;

	private constructor(
		private readonly services: SyncServices,
		private readonly database: Database,
	) {
		this.auth = createAuthApi(services.http);
		this.credentials = new Credentials(services);
	}

	/** Opens the database and resumes the last session, without waiting for the network. */
	static async open(services: SyncServices): Promise<Device> {
		const device = new Device(services, await Database.open(await services.openDatabase()));
		const remembered = await device.credentials.read();
		// The app may have died half-way through a sign-out.
		await device.database.eraseCopiesExcept(remembered?.user.id);
		if (remembered) await device.resume(remembered);
		void device.revokeSignedOutToken();
		return device;
	}

	async signIn(signedIn: SignedIn): Promise<Session> {
		await this.credentials.write(signedIn);
		void this.revokeSignedOutToken();
		return this.resume(signedIn);
	}

	/** Erases the user's data from the device, unsent edits included, and revokes the session. */
	async signOut(session: Session): Promise<void> {
		// Not through the ledger, which is closed already if the server was quicker to end the session.
		await this.database.forAccount(session.user.id)(eraseUnsentEdits);
		await this.credentials.unrevoked.write(session.keeper.tokens.refreshToken);
		await this.leave(session);
		void this.revokeSignedOutToken();
	}

	private async resume({ user, ...tokens }: SignedIn): Promise<Session> {
		const isCurrent = (): boolean => this.session?.keeper === keeper;
		const keeper: TokenKeeper = new TokenKeeper(tokens, {
			refresh: (refreshToken) => this.auth.refresh(refreshToken),
			onRenewed: async (renewed) => {
				if (isCurrent()) await this.credentials.tokens.write(renewed);
			},
			onEnded: () => {
				if (isCurrent()) void this.leave(session).then(() => this.events.emit("expired"));
			},
		});
		const session = await openSession(this.services, user, keeper, this.database.forAccount(user.id));
		return (this.session = session);
	}

	private async leave(session: Session): Promise<void> {
		this.session = undefined;
		await session.close();
		// Whatever fails here is made good at the next launch, when the revoked session is refused or swept away.
		await Promise.allSettled([
			this.credentials.remove(),
			this.database.eraseCopiesExcept(),
			storedQueue(this.services.storage, session.user.id).remove(),
		]);
	}

	private async revokeSignedOutToken(): Promise<void> {
		try {
			const refreshToken = await this.credentials.unrevoked.read();
			if (!refreshToken) return;
			await this.auth.logout(refreshToken);
			await this.credentials.unrevoked.remove();
		} catch {
			// Offline. It is tried again at the next launch or sign-in.
		}
	}
}
