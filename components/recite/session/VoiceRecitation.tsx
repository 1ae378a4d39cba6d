import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ActionRow } from '@/components/ui/rows';
import { useRecitationListener } from '@/hooks/recite/useRecitationListener';
import { useIsAdhanPlaying } from '@/providers/AdhanProvider';
import { useLocale } from '@/providers/LanguageProvider';
import { useTheme } from '@/providers/ThemeProvider';
import { isPauseReason } from '@/src/core/application/recitation/RecitationListener';
import type { PromptAnswer } from '@/src/core/application/recitation/RecitationTracker';

import { ControlButton } from './ControlButton';
import { LevelMeter } from './LevelMeter';
import { MarkLegend } from './MarkLegend';
import { ProgressNotice } from './ProgressNotice';
import { PromptSheet } from './PromptSheet';
import { RecitationFrame } from './RecitationFrame';
import { RecitationPages } from './RecitationPages';
import { SetupScreen } from './SetupScreen';
import type { RecitationViewProps } from './types';

interface VoiceRecitationProps extends RecitationViewProps {
  modelUri: string;
  onRedownload(): void;
  onUseTap(): void;
}

export function VoiceRecitation({
  tracker,
  title,
  modelUri,
  onFinish,
  onRedownload,
  onUseTap,
}: VoiceRecitationProps): ReactNode {
  const { t } = useLocale();
  const { colors } = useTheme();
  const isAdhanPlaying = useIsAdhanPlaying();
  const { listener, status, resume } = useRecitationListener(tracker, modelUri);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);

  if (status === 'modelFailed') {
    return (
      <SetupScreen
        headerTitle={title}
        icon="alert-circle"
        title={t('recite.model.failedTitle')}
        message={t('recite.model.failedMessage')}
        onUseTap={onUseTap}
      >
        <Button label={t('recite.model.downloadAgain')} icon="download" onPress={onRedownload} />
        <Button label={t('common.retry')} variant="neutral" onPress={resume} />
      </SetupScreen>
    );
  }

  const isPaused = isPauseReason(status);
  const isFinishing = status === 'finishing';

  function answerPrompt(answer: PromptAnswer): void {
    if (answer !== 'continue') listener.discardAudio();
    tracker.answerPrompt(answer);
  }

  function pauseListening(): void {
    setAreOptionsOpen(false);
    listener.pause('paused');
  }

  function renderListeningControl(): ReactNode {
    if (isPaused)
      return (
        <ControlButton label={t('recite.resume')} icon="mic" isDisabled={isAdhanPlaying} onPress={resume} />
      );
    return status === 'listening' ? (
      <LevelMeter store={listener.level} />
    ) : (
      <ActivityIndicator color={colors.accent} />
    );
  }

  return (
    <RecitationFrame
      tracker={tracker}
      title={title}
      subtitle={t(`recite.status.${isPaused ? 'paused' : status}`)}
      headerActions={
        <IconButton
          icon="more-horizontal"
          accessibilityLabel={t('recite.options')}
          isDisabled={isFinishing}
          onPress={() => setAreOptionsOpen(true)}
        />
      }
      controls={
        <>
          <ControlButton
            label={t('recite.hint')}
            icon="eye"
            isDisabled={isFinishing}
            onPress={() => tracker.showHint()}
          />
          {renderListeningControl()}
          <ControlButton
            label={t('recite.stop')}
            icon="mc:stop"
            isPrimary
            isDisabled={isFinishing}
            onPress={() => void listener.finish().then(onFinish)}
          />
        </>
      }
    >
      <RecitationPages tracker={tracker} />
      <ProgressNotice
        tracker={tracker}
        instruction={status === 'listening' ? t('recite.notice.begin') : undefined}
        message={isPaused ? t(`recite.notice.${isAdhanPlaying ? 'adhan' : status}`) : undefined}
      />
      {!isFinishing && <PromptSheet tracker={tracker} onAnswer={answerPrompt} />}
      <BottomSheet
        title={t('recite.options')}
        isOpen={areOptionsOpen}
        onClose={() => setAreOptionsOpen(false)}
      >
        {!isPaused && <ActionRow icon="pause" label={t('recite.pause')} onPress={pauseListening} />}
        <ActionRow icon="mc:gesture-tap" label={t('recite.continueByTap')} onPress={onUseTap} />
        <MarkLegend />
      </BottomSheet>
    </RecitationFrame>
  );
}
