import { useDispatch } from "react-redux";
import { useAppState } from "../store/hooks";
import { userPreferencesChanged } from "../store/state";

interface Layers {
	hidden: readonly string[];
	setHidden: (layers: string[]) => void;
	/** Turns a chip on, as after adding to its category, so that the new item does not vanish behind the filter. */
	show: (layer: string | null) => void;
}

export function useLayers(): Layers {
	const dispatch = useDispatch();
	const hidden = useAppState(({ userPreferences }) => userPreferences.hiddenLayers);
	const setHidden = (hiddenLayers: string[]): void => void dispatch(userPreferencesChanged({ hiddenLayers }));
	return {
		hidden,
		setHidden,
		show(layer) {
			if (layer && hidden.includes(layer)) setHidden(hidden.filter((each) => each !== layer));
		},
	};
}
