import { tapFeedback } from '@/lib/tapFeedback';
import { Row } from './Row';
import { SwitchMark } from './SwitchMark';

export function SwitchRow({ value, onChange, ...props }) {
	return (
		<Row
			role="switch"
			aria-checked={value}
			trailing={<SwitchMark on={value} />}
			onPress={() => {
				tapFeedback();
				onChange(!value);
			}}
			{...props}
		/>
	);
}
