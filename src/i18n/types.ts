import type en from "./en";

interface Plural {
	one: string;
	other: string;
}

type English = typeof en;

/** A translation must have every key that English has, and no other. It may do without plural forms. */
export type Translation<Source> = Source extends string
	? string
	: Source extends Plural
		? string | Plural
		: { [Key in keyof Source]: Translation<Source[Key]> };

type KeysOf<Node> = {
	[Key in keyof Node & string]: Node[Key] extends string | Plural ? Key : `${Key}.${KeysOf<Node[Key]>}`;
}[keyof Node & string];

type At<Node, Path> = Path extends `${infer Head extends keyof Node & string}.${infer Rest}`
	? At<Node[Head], Rest>
	: Node[Path & keyof Node];

type NamesIn<Text> = Text extends Plural
	? "count" | NamesIn<Text["other"]>
	: Text extends `${string}%{${infer Name}}${infer Rest}`
		? Name | NamesIn<Rest>
		: never;

export type MessageKey = KeysOf<English>;

/** The compiler checks the key, and that each of its placeholders gets a value. */
export type Translate = <Key extends MessageKey>(
	key: Key,
	...values: [NamesIn<At<English, Key>>] extends [never]
		? []
		: [Record<NamesIn<At<English, Key>>, string | number>]
) => string;
