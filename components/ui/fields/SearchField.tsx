import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';

import { t } from '@/locales';

import { TextField } from './TextField';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../display/Icon';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (query: string) => void;
  onFocus?: () => void;
}

export function SearchField({ label, value, onChange, onFocus }: SearchFieldProps) {
  return (
    <TextField
      isLabelHidden
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      onFocus={onFocus}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon icon={Search} color="muted" />}
      trailing={
        value ? (
          <IconButton icon={X} color="muted" label={t('library.clearSearch')} onPress={() => onChange('')} />
        ) : null
      }
    />
  );
}
