import type { InviteReply } from "@dayjar/domain";
import { useState, type ReactElement } from "react";
import Button from "../../../../components/Button";
import Callout from "../../../../components/Callout";
import Label from "../../../../components/Label";
import Sheet from "../../../../components/sheets/Sheet";
import { useOpenedRecord } from "../../../../hooks/useOpenedRecord";
import { useConfirmation } from "../../../../hooks/useQuestion";
import { useRouteSheet } from "../../../../hooks/useSheet";
import { useWords } from "../../../../i18n";
import { useAppState, useSession } from "../../../../store/hooks";
import { selectCategoriesById, selectIsOffline } from "../../../../store/selectors";
import type { ScreenProps } from "../../../../types/routes";
import InviteCard from "../components/InviteCard";
import MemberList, { type Member } from "../components/MemberList";

export default function ShareSheet({ navigation, route }: ScreenProps<"Share">): ReactElement {
	const { categoryId } = route.params;
	const { t } = useWords();
	const { api, loop, user } = useSession();
	const confirm = useConfirmation();
	const sheet = useRouteSheet();
	const offline = useAppState(selectIsOffline);
	const category = useAppState(selectCategoriesById).get(categoryId);
	const name = useOpenedRecord("category", categoryId).opened?.name ?? "";
	const [invite, setInvite] = useState<InviteReply>();

	const createInvite = (): void =>
		sheet.run(async () => {
			// The category may have been made a moment ago.
			await loop.sync();
			setInvite(await api.createInvite(categoryId));
		});

	async function drop(userId: string): Promise<void> {
		// Edits made as a member are sent while they are still allowed.
		await loop.sync();
		await api.removeMember(categoryId, userId);
		loop.hurry();
	}

	const remove = ({ userId, displayName }: Member): void =>
		sheet.run(async () => {
			const question = {
				title: t("sharing.removeTitle", { name: displayName }),
				message: t("sharing.removeMessage"),
			};
			if (!(await confirm({ ...question, action: t("sharing.remove") }))) return;
			await drop(userId);
			setInvite(undefined);
		});

	const leave = (): void =>
		sheet.run(async () => {
			const question = { title: t("sharing.leaveTitle", { name }), message: t("sharing.leaveMessage") };
			if (!(await confirm({ ...question, action: t("sharing.leave") }))) return;
			await drop(user.id);
			navigation.popToTop();
		});

	const action = { disabled: offline, busy: sheet.busy };
	return (
		<Sheet control={sheet} title={t("sharing.shareNamed", { name })}>
			<Label size="label" tone="muted">
				{category ? t("sharing.whatIsSeen", { name }) : t("errors.refusal.noAccess")}
			</Label>
			{offline && <Callout hue="amber" icon="cloud-offline" text={t("sharing.needsConnection")} />}
			{invite && <InviteCard {...invite} categoryName={name} />}
			<Callout hue="red" text={sheet.failure} />
			{category?.ownerId === user.id && (
				<Button
					{...action}
					look={invite ? "link" : "filled"}
					icon="key-outline"
					label={t(invite ? "sharing.anotherCode" : "sharing.createCode")}
					onPress={createInvite}
				/>
			)}
			{category && <MemberList category={category} onRemove={remove} />}
			{category && category.ownerId !== user.id && (
				<Button
					{...action}
					look="danger"
					icon="exit-outline"
					label={t("sharing.leaveCategory")}
					onPress={leave}
				/>
			)}
		</Sheet>
	);
}
