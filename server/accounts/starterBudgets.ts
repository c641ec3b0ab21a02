import type { BudgetCategory, Language } from "@dayjar/domain";

type Starter = Pick<BudgetCategory, "icon" | "type"> & Record<Language, string>;

export const STARTER_BUDGETS: readonly Starter[] = [
	{ type: "expense", icon: "🛒", en: "Groceries", ja: "食費" },
	{ type: "expense", icon: "🍜", en: "Eating out", ja: "外食" },
	{ type: "expense", icon: "🚃", en: "Transport", ja: "交通費" },
	{ type: "expense", icon: "🏠", en: "Housing", ja: "住まい" },
	{ type: "expense", icon: "💡", en: "Bills", ja: "光熱・通信" },
	{ type: "expense", icon: "🛍️", en: "Shopping", ja: "買い物" },
	{ type: "expense", icon: "🎬", en: "Fun", ja: "娯楽" },
	{ type: "expense", icon: "💊", en: "Health", ja: "健康" },
	{ type: "expense", icon: "📦", en: "Other", ja: "その他" },
	{ type: "income", icon: "💼", en: "Salary", ja: "給与" },
	{ type: "income", icon: "🎁", en: "Gifts", ja: "お祝い・臨時収入" },
	{ type: "income", icon: "💰", en: "Other income", ja: "その他の収入" },
];
