import { sql, type Kysely } from "kysely";

const synced = sql.raw(`
	id uuid primary key,
	updated_at timestamptz not null,
	deleted boolean not null,
	version integer not null check (version > 0),
	stamps json not null`);

const accounts = sql`
	create table users (
		id uuid primary key,
		auth_id text not null unique,
		password_hash text,
		recovery_hash text,
		created_at timestamptz not null
	);

	create table sessions (
		id uuid primary key,
		user_id uuid not null references users on delete cascade,
		token_hash text not null unique,
		previous_hash text unique,
		expires_at timestamptz not null,
		wants_notices boolean not null
	);
	create index on sessions (user_id);

	create table attempts (
		key text primary key,
		count integer not null,
		reset_at timestamptz not null
	);
	create index on attempts (reset_at);

	create table profiles (
		${synced},
		display_name varchar(40) not null check (display_name <> ''),
		currency char(3) not null,
		foreign key (id) references users
	);

	create table list_orders (
		${synced},
		owner_id uuid not null references users,
		list text not null check (list in ('categories', 'goals')),
		ids uuid[] not null,
		unique (owner_id, list)
	);`;

const feeds = sql`
	create table feeds (
		user_id uuid primary key references users on delete cascade,
		head bigint not null default 0
	);

	create table feed_entries (
		user_id uuid not null references feeds on delete cascade,
		id uuid not null,
		kind text not null,
		position bigint not null,
		category_id uuid,
		json text,
		primary key (user_id, id, kind)
	);
	create index on feed_entries (user_id, position);`;

const sharing = sql`
	create table categories (
		${synced},
		owner_id uuid not null references users,
		name varchar(20) not null check (name <> ''),
		color char(7) not null check (color ~* '^#[0-9a-f]{6}$'),
		is_shared boolean not null,
		sort_order integer not null
	);
	create index on categories (owner_id);

	create table memberships (
		${synced},
		category_id uuid not null references categories,
		user_id uuid not null references users,
		role text not null check (role in ('owner', 'member')),
		display_name varchar(40) not null,
		joined_at timestamptz not null,
		unique (category_id, user_id)
	);
	create index on memberships (user_id);

	create table invites (
		code char(6) primary key,
		category_id uuid not null references categories on delete cascade,
		created_by uuid not null references users on delete cascade,
		expires_at timestamptz not null,
		used_by uuid
	);
	create index on invites (category_id);
	create index on invites (created_by);

	create table notices (
		session_id uuid not null references sessions on delete cascade,
		category_id uuid not null,
		actor_id uuid not null,
		kind text not null,
		id uuid not null,
		count integer not null,
		primary key (session_id, category_id, actor_id)
	);`;

const calendar = sql`
	create table events (
		${synced},
		category_id uuid not null references categories,
		title varchar(100) not null check (title <> ''),
		all_day boolean not null,
		start_at timestamptz not null,
		end_at timestamptz not null check (end_at >= start_at),
		time_zone text not null,
		rrule text not null check (rrule in ('none', 'daily', 'weekly', 'monthly', 'yearly')),
		repeat_every smallint not null check (repeat_every between 1 and 99),
		repeat_weekdays smallint[] not null check (repeat_weekdays <@ '{1,2,3,4,5,6,7}'),
		repeat_monthly_by text not null check (repeat_monthly_by in ('date', 'weekday', 'lastWeekday', 'lastDay')),
		repeat_day smallint check (repeat_day between 1 and 31),
		repeat_minutes smallint check (repeat_minutes between 0 and 1439),
		repeat_until date,
		repeat_count smallint check (repeat_count > 0),
		notes text not null
	);
	create index on events (category_id);

	create table event_exceptions (
		${synced},
		event_id uuid not null references events,
		occurrence_date date not null,
		kind text not null check (kind in ('skipped', 'changed')),
		title varchar(100),
		notes text,
		all_day boolean,
		start_at timestamptz,
		end_at timestamptz check (end_at >= start_at)
	);
	create index on event_exceptions (event_id);

	create table subtasks (
		${synced},
		event_id uuid not null references events,
		title varchar(100) not null check (title <> ''),
		done boolean not null,
		sort_order integer not null
	);
	create index on subtasks (event_id);

	create table subtask_completions (
		${synced},
		subtask_id uuid not null references subtasks,
		date date not null,
		done boolean not null,
		completed_by uuid references users,
		completed_at timestamptz not null
	);
	create index on subtask_completions (subtask_id);
	create index on subtask_completions (completed_by);

	create table todos (
		${synced},
		category_id uuid not null references categories,
		title varchar(100) not null check (title <> ''),
		date date not null,
		repeat text not null check (repeat in ('none', 'daily', 'weekly')),
		repeat_until date,
		note text not null
	);
	create index on todos (category_id);

	create table todo_completions (
		${synced},
		todo_id uuid not null references todos,
		date date not null,
		done boolean not null,
		completed_by uuid references users,
		completed_at timestamptz not null
	);
	create index on todo_completions (todo_id);
	create index on todo_completions (completed_by);`;

const money = sql`
	create table budget_categories (
		${synced},
		owner_id uuid not null references users,
		name varchar(40) not null check (name <> ''),
		icon text not null,
		type text not null check (type in ('income', 'expense')),
		monthly_limit integer check (monthly_limit between 0 and 99999999),
		currency char(3) not null,
		sort_order integer not null
	);
	create index on budget_categories (owner_id);

	create table budget_limits (
		${synced},
		budget_category_id uuid not null references budget_categories,
		month char(7) not null,
		amount integer check (amount between 0 and 99999999),
		currency char(3) not null
	);
	create index on budget_limits (budget_category_id);

	create table money_records (
		${synced},
		owner_id uuid not null references users,
		category_id uuid references categories,
		type text not null check (type in ('income', 'expense')),
		amount integer not null check (amount between 1 and 99999999),
		currency char(3) not null,
		budget_category_id uuid not null references budget_categories,
		budget_name varchar(40),
		budget_icon text,
		local_date date not null,
		from_savings boolean not null,
		note text not null,
		created_at timestamptz not null
	);
	create index on money_records (owner_id);
	create index on money_records (budget_category_id);
	create index on money_records (category_id) where category_id is not null;

	create table goals (
		${synced},
		owner_id uuid not null references users,
		shared_category_id uuid references categories,
		name varchar(40) not null check (name <> ''),
		icon text not null,
		target integer not null check (target between 1 and 99999999),
		currency char(3) not null,
		deadline date,
		status text not null check (status in ('active', 'reached', 'archived')),
		bought_on date,
		created_at timestamptz not null
	);
	create index on goals (owner_id);
	create index on goals (shared_category_id);

	-- goal_id is no foreign key: people keep their contributions even when a goal is erased with its owner.
	create table contributions (
		${synced},
		goal_id uuid not null,
		user_id uuid references users,
		amount integer not null check (abs(amount) between 1 and 99999999),
		currency char(3) not null,
		local_date date not null,
		from_leftover_month char(7),
		purpose text not null check (purpose in ('saving', 'move', 'purchase')),
		batch_id uuid,
		reverses uuid unique,
		goal_name varchar(40),
		goal_icon text,
		created_at timestamptz not null
	);
	create index on contributions (goal_id);
	create index on contributions (user_id);`;

export async function up(db: Kysely<unknown>): Promise<void> {
	for (const tables of [accounts, feeds, sharing, calendar, money]) await tables.execute(db);
}
