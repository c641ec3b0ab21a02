export default {
	Calendar: "Calendar",
	Money: "Money",
	WishList: "Wish list",
	Categories: "Categories",
	Settings: "Settings",
} as const;
