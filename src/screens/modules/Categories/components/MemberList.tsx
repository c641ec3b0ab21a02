import { compareCodes, type Category, type Membership } from "@dayjar/domain";
import type { ReactElement } from "react";
import Button from "../../../../components/Button";
import Field from "../../../../components/forms/Field";
import InitialTile from "../../../../components/InitialTile";
import Row from "../../../../components/Row";
import RowGroup from "../../../../components/RowGroup";
import { useWords } from "../../../../i18n";
import { useAppState } from "../../../../store/hooks";
import { selectDisplayName, selectIsOffline, selectUserId } from "../../../../store/selectors";
import { ALWAYS, shelf } from "../../../../store/shelves";

export type Member = Pick<Membership, "userId" | "displayName" | "role">;

interface Props {
	category: Category;
	onRemove: (member: Member) => void;
}

export default function MemberList({ category, onRemove }: Props): ReactElement {
	const { t } = useWords();
	const ownId = useAppState(selectUserId);
	const ownName = useAppState(selectDisplayName);
	const offline = useAppState(selectIsOffline);
	const memberships = useAppState(({ records }) => shelf(records.membership, ALWAYS))
		.filter(({ categoryId }) => categoryId === category.id)
		.sort((a, b) => compareCodes(a.joinedAt, b.joinedAt));
	// A category that the server has yet to hear of has no memberships.
	const members: Member[] =
		memberships.length > 0 ? memberships : [{ userId: ownId, displayName: ownName, role: "owner" }];

	return (
		<Field label={t("sharing.members")}>
			<RowGroup>
				{members.map((member) => {
					const { userId, displayName: name, role } = member;
					const removable = category.ownerId === ownId && userId !== ownId;
					return (
						<Row
							key={userId}
							leading={<InitialTile name={name} />}
							title={userId === ownId ? t("sharing.yourself", { name }) : name}
							detail={t(`sharing.role.${role}`)}
							trailing={
								removable && (
									<Button
										look="link"
										label={t("sharing.remove")}
										aria-label={t("common.removeNamed", { name })}
										disabled={offline}
										onPress={() => onRemove(member)}
									/>
								)
							}
						/>
					);
				})}
			</RowGroup>
		</Field>
	);
}
