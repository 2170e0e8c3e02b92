import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { INPUT_PROPS, inputStyles } from './input-styles';

interface SearchFieldProps {
  /** Both the placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, style, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[inputStyles.frame, styles.frame, style]}>
      <Icon name="search-outline" size={20} color="textMuted" />
      <TextInput
        {...INPUT_PROPS}
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={inputStyles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          color="textMuted"
          label={t('clearText')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { minHeight: 48, paddingRight: 0 } });
