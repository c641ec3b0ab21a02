import type { ReactElement } from "react";
import Field, { type FieldProps } from "../../../../components/forms/Field";
import RowGroup from "../../../../components/RowGroup";

export default function SettingsGroup({ children, ...field }: FieldProps): ReactElement {
	return (
		<Field {...field}>
			<RowGroup>{children}</RowGroup>
		</Field>
	);
}
