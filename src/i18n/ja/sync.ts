import type en from "../en/sync";
import type { Translation } from "../types";

export default {
	offlineBanner: "オフラインです。変更は保存され、あとで同期されます。",
	storageBanner: "同期を中断しています。端末の空き容量をご確認ください。",
	downloading: "データを取得中… %{percent}%",
	refusedBanner: "同期できなかった変更が%{count}件あります",
	state: {
		current: "同期済み",
		sending: "同期中…",
		offline: "オフライン",
		storage: "中断中",
	},
	waiting: "送信待ち%{count}件",
	now: "今すぐ同期",
	notSynced: "同期できなかった変更",
	notSyncedHelp:
		"オフラインの間に状況が変わるなどして、受け付けられなかった変更です。この端末にだけ保管され、合計には含まれません。",
	nothingRefused: "何もありません。同期できなかった変更はここに残ります。",
	refile: "移し替える",
	refileTitle: "移し先",
	keepPrivate: "カテゴリなし（自分のみ）",
	needsCategory: "先にカテゴリを作成してください。",
	openDay: "その日を開く",
	discardTitle: "この変更を破棄しますか？",
	discardForGood: "完全に破棄",
	kinds: {
		profile: "プロフィール",
		listOrder: "並び順",
		category: "カテゴリ",
		event: "予定",
		eventException: "予定の1回分",
		subtask: "サブタスク",
		subtaskCompletion: "サブタスクのチェック",
		todo: "ToDo",
		todoCompletion: "ToDoのチェック",
		budgetCategory: "費目",
		budgetLimit: "予算",
		moneyRecord: "収支の記録",
		goal: "目標",
		contribution: "目標の入出金",
	},
} satisfies Translation<typeof en>;
