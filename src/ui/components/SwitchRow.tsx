import { Switch } from 'react-native-paper';

import { ListRow } from './ListRow';

interface SwitchRowProps {
  label: string;
  helper?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, helper, value, onChange }: SwitchRowProps) {
  return (
    <ListRow
      title={label}
      subtitle={helper}
      trailing={<Switch accessibilityLabel={label} value={value} onValueChange={onChange} />}
    />
  );
}
