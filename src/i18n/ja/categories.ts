import type en from "../en/categories";
import type { Translation } from "../types";

export default {
	none: "勉強、仕事、家族など、暮らしの場面ごとに色分けしましょう。",
	createFirst: "最初のカテゴリを作る",
	new: "新しいカテゴリ",
	edit: "カテゴリを編集",
	example: "勉強、仕事、家族など",
	nameTaken: "同じ名前のカテゴリがすでにあります。",
	color: "色",
	colors: {
		blue: "青",
		orange: "オレンジ",
		green: "緑",
		pink: "ピンク",
		violet: "紫",
		teal: "青緑",
		red: "赤",
		yellow: "黄",
		sky: "水色",
		lime: "黄緑",
		brown: "茶",
		slate: "グレー",
	},
	holdsItems: "予定とToDoが%{count}件あります。",
	moneyStays: "収支と目標は削除されず、カテゴリから外れるだけです。",
	membersLoseIt: "メンバーの画面からも消え、メンバーの収支と目標は非公開になります。",
	delete: "カテゴリを削除",
	deleteWithItems: "予定とToDoも削除する",
} satisfies Translation<typeof en>;
