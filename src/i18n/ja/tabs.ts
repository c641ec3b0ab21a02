import type en from "../en/tabs";
import type { Translation } from "../types";

export default {
	Calendar: "カレンダー",
	Money: "家計簿",
	WishList: "ほしいもの",
	Categories: "カテゴリ",
	Settings: "設定",
} satisfies Translation<typeof en>;
