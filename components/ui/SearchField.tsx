import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/providers/LanguageProvider';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput, type TextInputProps } from './TextInput';

interface SearchFieldProps extends TextInputProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useLocale();
  return (
    <View className="flex-row items-center gap-3 rounded-control border border-border bg-surface pe-1 ps-4">
      <Icon name="search" color="muted" />
      <TextInput
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="flex-1 py-2"
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="x"
          variant="plain"
          color="muted"
          accessibilityLabel={t('common.clear')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}
