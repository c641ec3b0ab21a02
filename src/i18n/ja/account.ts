import type en from "../en/account";
import type { Translation } from "../types";

export default {
	appName: "Dayjar",
	tagline: "毎日の予定と貯金を、ひとつに。",
	email: "メールアドレス",
	password: "パスワード",
	reveal: "入力内容を表示",
	conceal: "入力内容を隠す",
	signIn: "ログイン",
	expired: "ログアウトされました。もう一度ログインすると、この端末に残っている変更が同期されます。",
	or: "または",
	continueWith: {
		apple: "Appleで続ける",
		google: "Googleで続ける",
	},
	newAccount: "新しいアカウント",
	createAccount: "アカウントを作成",
	nameHint: "共有相手にはこの名前が表示されます。",
	passwordHint: "%{count}文字以上",
	forgotPassword: "パスワードを忘れた",
	recoveryHelp:
		"設定画面で保存した復旧コードを入力してください。コードは一度だけ使え、ほかの端末はログアウトされます。",
	resetPassword: "パスワードを再設定",
	recoveryCode: "復旧コード",
	recoveryCodeHint: "パスワードを忘れたときに使います",
	aboutRecoveryCode:
		"Dayjarはメールを送らないため、パスワードの再設定には復旧コードが必要です。新しく作ると、以前のコードは使えなくなります。",
	createRecoveryCode: "コードを作成",
	keepRecoveryCode:
		"パスワード管理アプリなど安全な場所に保管してください。このコードは二度と表示されません。",
	changePassword: "パスワードを変更",
	currentPassword: "現在のパスワード",
	newPassword: "新しいパスワード",
	changePasswordNote: "ほかの端末はログアウトされ、復旧コードも作り直しが必要になります。",
	passwordChanged: "パスワードを変更しました",
	signOut: "ログアウト",
	signOutTitle: "ログアウトしますか？",
	signOutMessage: "この端末からデータが消去されます。アカウントのデータはそのまま残ります。",
	signOutLosesEdits: "未同期の変更が%{count}件あります。いまログアウトすると失われます。",
	signOutAnyway: "それでもログアウト",
	delete: "アカウントを削除",
	deleteTitle: "アカウントを削除しますか？",
	deleteMessage:
		"非公開のカテゴリ、収支、目標はすべて消去され、元に戻せません。共有カテゴリは最初に参加したメンバーに引き継がれ、共有の目標に入れたお金は名前なしで残ります。",
	deleteForGood: "アカウントを完全に削除",
} satisfies Translation<typeof en>;
