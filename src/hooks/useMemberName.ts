import { useWords } from "../i18n";
import { useAppState } from "../store/hooks";
import { selectMemberNames, selectUserId } from "../store/selectors";

export function useMemberName(): (userId: string | null) => string {
	const { t } = useWords();
	const ownId = useAppState(selectUserId);
	const names = useAppState(selectMemberNames);
	return (userId) => (userId === ownId ? t("common.you") : (names.get(userId) ?? t("common.formerMember")));
}
