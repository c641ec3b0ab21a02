import type { ReactElement } from "react";
import EmojiTile from "./EmojiTile";

export default function InitialTile({ name, size }: { name: string; size?: number }): ReactElement {
	return <EmojiTile emoji={Array.from(name)[0]?.toUpperCase() ?? ""} size={size} />;
}
