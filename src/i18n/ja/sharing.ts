import type en from "../en/sharing";
import type { Translation } from "../types";

export default {
	title: "共有",
	onlyYou: "自分のみ",
	shareNamed: "%{name}を共有",
	whatIsSeen:
		"メンバーは「%{name}」の予定とToDo（過去の分も含む）、ここに付けた収支と目標を見たり編集したりできます。それ以外に共有されるのは表示名だけです。",
	needsConnection: "共有と参加にはインターネット接続が必要です。",
	createCode: "招待コードを作成",
	anotherCode: "別のコードを作成",
	expiry: "1人用・%{date} %{time}まで有効",
	send: "送る",
	cannotSend: "この端末からは送れません。コードをコピーしてください。",
	invitation: "Dayjarの「%{name}」に招待します。カテゴリの「コードで参加」に %{code} を入力してください。",
	members: "メンバー",
	yourself: "%{name}（自分）",
	role: {
		owner: "オーナー",
		member: "メンバー",
	},
	remove: "削除",
	removeTitle: "%{name}さんを削除しますか？",
	removeMessage:
		"その人の予定とToDoは残り、収支は本人だけのものに戻ります。未使用の招待コードは無効になります。",
	leaveCategory: "カテゴリから抜ける",
	leave: "抜ける",
	leaveTitle: "「%{name}」から抜けますか？",
	leaveMessage:
		"予定とToDoはあなたのカレンダーから消えます。自分の収支と、目標に入れたお金は手元に残ります。",
	joinWithCode: "コードで参加",
	joinTitle: "共有カテゴリに参加",
	code: "招待コード",
	codeHint: "オーナーから受け取った6文字のコード",
	join: "参加",
	joined: "参加しました",
	notice: {
		added: "%{member}さんが「%{name}」を追加しました",
		ticked: "%{member}さんが「%{name}」を完了しました",
		saved: "%{member}さんが「%{name}」に入金しました",
		updated: "%{member}さんが「%{name}」を更新しました",
		deleted: "%{member}さんが「%{name}」を削除しました",
		several: "%{member}さんが%{count}件変更しました",
	},
} satisfies Translation<typeof en>;
