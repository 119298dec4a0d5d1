import { BlankSlate } from '@/components/ui/BlankSlate';
import { TextField } from '@/components/ui/TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(value: string): void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps) {
  return (
    <TextField
      label={label}
      placeholder={label}
      icon="search"
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCorrect={false}
      clearButtonMode="while-editing"
      enterKeyHint="search"
    />
  );
}

export function NoMatches() {
  return <BlankSlate icon="search" title="Nothing found" detail="Try fewer or different words." />;
}
