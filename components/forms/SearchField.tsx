import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { Row } from '@/components/layout/Stack';
import { colors, radii, sizes, spacing } from '@/components/theme/tokens';

import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  value: string;
  placeholder?: string;
  onChange(value: string): void;
  onFocus?(): void;
}

export function SearchField({ value, placeholder, onChange, onFocus }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <Row gap="sm" style={styles.field}>
      <Search size={20} color={colors.brand} />
      <TextInput
        role="searchbox"
        aria-label={t('common.search')}
        placeholder={placeholder ?? t('common.search')}
        placeholderTextColor={colors.placeholder}
        value={value}
        onChangeText={onChange}
        onFocus={onFocus}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton variant="plain" icon={X} label={t('common.clearSearch')} onPress={() => onChange('')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingLeft: spacing.md,
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: 1.5,
    borderColor: colors.brand,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
