import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { StackHeader } from '@/components/ui/headers';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { Touchable } from '@/components/ui/Touchable';
import { INTERFACE_FONTS } from '@/constants/fonts';
import { useReflectionEditor } from '@/hooks/library/useReflectionEditor';
import { useAyah } from '@/hooks/mushaf/useAyah';
import { useLocale } from '@/providers/LanguageProvider';
import type { AutosaveState } from '@/src/core/application/library/ReflectionAutosaver';
import { detectLanguage } from '@/src/core/domain/library/detectLanguage';
import {
  countCharacters,
  MAX_REFLECTION_LENGTH,
  type Reflection,
} from '@/src/core/domain/library/reflection';
import type { AyahReference } from '@/src/core/domain/quran/types';

const MIN_INPUT_HEIGHT = 160;

const SAVE_STATUSES = {
  savesAsYouType: { icon: 'edit-3', color: 'muted' },
  saving: { icon: 'edit-3', color: 'muted' },
  saved: { icon: 'check', color: 'accent' },
  notSaved: { icon: 'alert-circle', color: 'error' },
} as const;

function AyahQuote({ reference, onPress }: { reference: AyahReference; onPress(): void }): ReactNode {
  const { t } = useLocale();
  return (
    <QueryView query={useAyah(reference)} placeholder={<Skeleton rowCount={1} />}>
      {(ayah) => (
        <Touchable
          accessibilityLabel={`${t('library.editor.openAyah')}, ${ayah.textPlain}`}
          onPress={onPress}
          className="rounded-card border border-ink-placeholder bg-paper px-4 py-3"
        >
          <Text typeface="quran" size={22} color="ink" align="center" maxScale={1.5}>
            {ayah.words.join(' ')}
          </Text>
        </Touchable>
      )}
    </QueryView>
  );
}

function getSaveStatus({
  reflection,
  hasUnsavedEdit,
  hasSaveFailed,
}: AutosaveState): keyof typeof SAVE_STATUSES {
  if (hasSaveFailed) return 'notSaved';
  if (hasUnsavedEdit) return 'saving';
  return reflection.body.trim() === '' ? 'savesAsYouType' : 'saved';
}

function StatusLine({ state }: { state: AutosaveState }): ReactNode {
  const { t, formatter } = useLocale();
  const status = getSaveStatus(state);
  const { icon, color } = SAVE_STATUSES[status];
  const counts = {
    length: formatter.formatNumber(countCharacters(state.reflection.body)),
    maximum: formatter.formatNumber(MAX_REFLECTION_LENGTH),
  };
  return (
    <View className="flex-row items-center gap-1.5 px-1">
      <Icon name={icon} size={14} color={color} />
      <Text size={13} color={color} maxScale={1.3} className="flex-1">
        {t(`library.editor.${status}`)}
      </Text>
      <Text
        accessibilityLabel={t('library.editor.characterCountLabel', counts)}
        size={13}
        color="muted"
        maxScale={1.3}
        isTabular
      >
        {t('library.editor.characterCount', counts)}
      </Text>
    </View>
  );
}

export function ReflectionEditor({ initialReflection }: { initialReflection: Reflection }): ReactNode {
  const { t, formatter, language } = useLocale();
  const { setBody, retrySave, deleteAndClose, closeAndOpenAyah, ...state } =
    useReflectionEditor(initialReflection);
  const { reflection, hasSaveFailed, refusedLength } = state;
  const bodyLanguage = detectLanguage(reflection.body) ?? language;
  return (
    <Screen>
      <StackHeader
        title={t('library.editor.title')}
        subtitle={formatter.formatAyah(reflection)}
        actions={
          reflection.body.trim() !== '' && (
            <IconButton
              icon="trash-2"
              accessibilityLabel={t('library.deleteReflection')}
              onPress={deleteAndClose}
            />
          )
        }
      />
      {/* These stay under the header, where neither scrolling nor the keyboard hides them. */}
      <View className="gap-2 px-4 pb-2">
        <StatusLine state={state} />
        {hasSaveFailed && (
          <Banner
            tone="error"
            message={t('common.saveFailed')}
            action={{ label: t('common.retry'), onPress: retrySave }}
          />
        )}
        {refusedLength !== null && (
          <Banner
            tone="warning"
            message={t('library.editor.tooLong', {
              length: formatter.formatNumber(refusedLength),
              maximum: formatter.formatNumber(MAX_REFLECTION_LENGTH),
            })}
          />
        )}
      </View>
      <ScreenScrollView>
        <AyahQuote reference={reflection} onPress={closeAndOpenAyah} />
        {/* It has no maxLength, which would cut a long paste without telling the user. */}
        <TextInput
          multiline
          scrollEnabled={false}
          autoFocus={initialReflection.body === ''}
          accessibilityLabel={t('library.editor.field')}
          placeholder={t('library.editor.placeholder')}
          value={reflection.body}
          onChangeText={setBody}
          textAlignVertical="top"
          className="grow rounded-card border border-border bg-surface p-4"
          style={{
            minHeight: MIN_INPUT_HEIGHT,
            fontFamily: INTERFACE_FONTS[bodyLanguage].regular,
            textAlign: bodyLanguage === 'ar' ? 'right' : 'left',
          }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
