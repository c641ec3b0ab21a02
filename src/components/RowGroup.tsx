import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement } from "react";
import Card from "./Card";
import Divider from "./Divider";

/** A card of rows with lines between them. */
export default function RowGroup({ children }: PropsWithChildren): ReactElement {
	return (
		<Card flush>
			{Children.toArray(children).map((child, index) => (
				<Fragment key={isValidElement(child) ? child.key : index}>
					{index > 0 && <Divider inset />}
					{child}
				</Fragment>
			))}
		</Card>
	);
}
