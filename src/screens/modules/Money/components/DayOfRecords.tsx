import type { Day, MoneyRecord } from "@dayjar/domain";
import type { ReactElement } from "react";
import Field from "../../../../components/forms/Field";
import MoneyRow from "../../../../components/MoneyRow";
import RowGroup from "../../../../components/RowGroup";
import { useMemberName } from "../../../../hooks/useMemberName";
import { useWords } from "../../../../i18n";

interface Props {
	day: Day;
	records: readonly MoneyRecord[];
	namesPayer?: boolean;
}

export default function DayOfRecords({ day, records, namesPayer }: Props): ReactElement {
	const { dates } = useWords();
	const nameOf = useMemberName();
	return (
		<Field label={dates.day(day, "long")}>
			<RowGroup>
				{records.map((record) => (
					<MoneyRow key={record.id} record={record} payer={namesPayer ? nameOf(record.ownerId) : undefined} />
				))}
			</RowGroup>
		</Field>
	);
}
