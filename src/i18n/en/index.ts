import account from "./account";
import calendar from "./calendar";
import categories from "./categories";
import common from "./common";
import errors from "./errors";
import goals from "./goals";
import money from "./money";
import repeats from "./repeats";
import settings from "./settings";
import sharing from "./sharing";
import sync from "./sync";
import tabs from "./tabs";

export default {
	account,
	calendar,
	categories,
	common,
	errors,
	goals,
	money,
	repeats,
	settings,
	sharing,
	sync,
	tabs,
};
