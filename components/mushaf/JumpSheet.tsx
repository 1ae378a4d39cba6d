import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/providers/LanguageProvider';
import {
  MAX_DESTINATION_LENGTH,
  parseDestination,
  type Destination,
} from '@/src/core/domain/quran/parseDestination';

import { DestinationList } from './DestinationList';

interface JumpSheetProps {
  isOpen: boolean;
  onClose(): void;
  onSelect(destination: Destination): void;
}

function JumpForm({ onSelect }: Pick<JumpSheetProps, 'onSelect'>): ReactNode {
  const { t } = useLocale();
  const [input, setInput] = useState('');
  const result = parseDestination(input);
  const [firstDestination] = result.destinations;
  return (
    <View className="min-h-[150px] gap-3">
      <SearchField
        autoFocus
        accessibilityLabel={t('mushaf.jump.field')}
        placeholder={t('mushaf.jump.field')}
        returnKeyType="go"
        maxLength={MAX_DESTINATION_LENGTH}
        value={input}
        onChangeText={setInput}
        onSubmitEditing={() => firstDestination && onSelect(firstDestination)}
      />
      {firstDestination || result.error ? (
        <DestinationList result={result} onSelect={onSelect} />
      ) : (
        <Text size={14} color="muted" className="px-1">
          {t(input.trim() === '' ? 'mushaf.jump.hint' : 'mushaf.jump.noMatch')}
        </Text>
      )}
    </View>
  );
}

export function JumpSheet({ isOpen, onClose, onSelect }: JumpSheetProps): ReactNode {
  const { t } = useLocale();
  return (
    <BottomSheet title={t('mushaf.jump.title')} isOpen={isOpen} onClose={onClose}>
      <JumpForm onSelect={onSelect} />
    </BottomSheet>
  );
}
