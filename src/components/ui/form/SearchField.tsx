import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADII } from '../../../constants/theme';
import { useIsCompactLayout } from '../../../hooks/ui/useIsCompactLayout';
import { createThemedStyles } from '../../../hooks/ui/useTheme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  /** A compact layout has no room for it, and shows "Search". */
  placeholder: string;
  value: string;
  isActive?: boolean;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
}

export function SearchField({
  placeholder,
  isActive,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isCompactLayout = useIsCompactLayout();
  return (
    <View style={[styles.field, isActive && styles.active]}>
      <Icon name="magnify" color={isActive ? 'text' : 'textSecondary'} />
      <TextInput
        role="searchbox"
        aria-label={t('common.search')}
        placeholder={isCompactLayout ? t('common.search') : placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="subtle"
          icon="close-circle"
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderWidth: 2,
    borderRadius: RADII.field,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  active: { borderColor: colors.primary, backgroundColor: colors.surface },
  input: { paddingHorizontal: 8 },
}));
