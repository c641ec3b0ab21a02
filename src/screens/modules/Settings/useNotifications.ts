import type { Day, Notice } from "@dayjar/domain";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";
import { useDispatch } from "react-redux";
import { showToast } from "../../../components/toast";
import { useMemberName } from "../../../hooks/useMemberName";
import { useWords } from "../../../i18n";
import { deedBehind, describeRecord } from "../../../i18n/describeRecord";
import type { PushMessage } from "../../../services/types";
import { useAppState, useRuntime, useSession } from "../../../store/hooks";
import { userPreferencesChanged } from "../../../store/state";
import { watchNotices } from "../../../sync/notices";

const inBackground = (): boolean => AppState.currentState === "background";

/** Keeps this device registered while notifications are on, and shows what arrives. */
export function useNotifications(): void {
	const navigation = useNavigation();
	const dispatch = useDispatch();
	const { t } = useWords();
	const { services } = useRuntime();
	const session = useSession();
	const nameOf = useMemberName();
	const { today, timeZone } = useAppState(({ system }) => system);
	const wanted = useAppState(({ userPreferences }) => userPreferences.notifications);

	/** Worded here, from records that this user can still see. */
	const compose = useEffectEvent(
		({ kind, id, categoryId, actorId, count }: Notice): PushMessage | undefined => {
			const { records } = session.ledger;
			const category = records.get("category", categoryId);
			const record = records.get(kind, id);
			const { name, day = today } = record ? describeRecord(records, kind, record, timeZone) : {};
			const member = nameOf(actorId);
			const body =
				count === 1 && record && name
					? t(`sharing.notice.${deedBehind(kind, record)}`, { member, name })
					: t("sharing.notice.several", { member, count });
			return category && { title: category.name, body, day };
		},
	);

	const openDay = useEffectEvent((day: Day) => navigation.navigate("DayDetail", { day }));
	const toast = useEffectEvent(({ title, body, day }: PushMessage) =>
		showToast(`${title} · ${body}`, { label: t("common.open"), onPress: () => openDay(day) }),
	);

	useEffect(() => {
		const { api, loop } = session;
		const notifier = services.createPushNotifier({
			register: async () => (await api.registerForNotices()).token,
			onMessage: (handler) =>
				watchNotices(session, inBackground, (notice) => {
					const message = compose(notice);
					if (message) handler(message);
				}),
		});

		let told = false;
		async function tellServer(): Promise<void> {
			if (told) return;
			told = true;
			try {
				if (!wanted) await api.unregisterFromNotices();
				else if ((await notifier.register()) === null)
					dispatch(userPreferencesChanged({ notifications: false }));
			} catch {
				told = false;
			}
		}

		if (wanted) void tellServer();
		const subscriptions = [
			loop.events.on("synced", () => void tellServer()),
			...(wanted
				? [notifier.onReceive((message) => toast(message)), notifier.onOpen((day) => openDay(day))]
				: []),
		];
		return () => subscriptions.forEach((unsubscribe) => unsubscribe());
	}, [wanted, session, services, dispatch]);
}
