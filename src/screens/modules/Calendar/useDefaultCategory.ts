import type { Category } from "@dayjar/domain";
import { useDispatch } from "react-redux";
import { useLayers } from "../../../hooks/useLayers";
import { useAppState } from "../../../store/hooks";
import { selectCategories } from "../../../store/selectors";
import { userPreferencesChanged } from "../../../store/state";
import { selectShownCategories } from "./selectors";

interface DefaultCategory {
	category: Category | undefined;
	remember: (categoryId: string) => void;
}

/** Where a new event or to-do goes: where the last one went, or else in the first private category on show. */
export function useDefaultCategory(): DefaultCategory {
	const dispatch = useDispatch();
	const { lastCategoryId } = useAppState((state) => state.userPreferences);
	const layers = useLayers();
	const all = useAppState(selectCategories);
	const shown = useAppState(selectShownCategories);
	const candidates = shown.size > 0 ? Array.from(shown.values()) : all;

	return {
		category:
			shown.get(lastCategoryId ?? "") ?? candidates.find(({ isShared }) => !isShared) ?? candidates[0],
		remember(categoryId) {
			dispatch(userPreferencesChanged({ lastCategoryId: categoryId }));
			layers.show(categoryId);
		},
	};
}
