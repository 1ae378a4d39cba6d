import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useCallback, useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { getTranslate } from '@/locales/getTranslate';
import { AdhanPlayer, type AdhanPlayback } from '@/src/core/application/adhan/AdhanPlayer';
import { AlarmSync } from '@/src/core/application/adhan/AlarmSync';

import { createPrayerSettingsQuery } from './createPrayerSettingsQuery';
import { createRequiredContext } from './createRequiredContext';
import { useFeedback } from './FeedbackProvider';
import { useLocale } from './LanguageProvider';
import { usePausePlayback, usePlayer } from './PlayerProvider';
import { usePreference, useServices } from './ServicesProvider';
import { subscribeToForeground } from './subscribeToForeground';
import { useToday } from './useClock';
import { useStore } from './useStore';

interface Adhan {
  alarmSync: AlarmSync;
  player: AdhanPlayer;
  /** Plays through `player` and reports a failure to the user. */
  playAdhan(playback: AdhanPlayback): void;
}

const [AdhanContext, useAdhan] = createRequiredContext<Adhan>('AdhanProvider');

export { useAdhan };

/** Reschedules on launch, on foreground, at the location's midnight, and when an input of the plan changes. */
function useRescheduling(alarmSync: AlarmSync): void {
  const { data: settings, isPending } = useQuery(createPrayerSettingsQuery(useServices().repositories));
  const today = useToday(settings?.timezone);
  const language = usePreference('language');
  const morningReminder = usePreference('morningReminder');
  const eveningReminder = usePreference('eveningReminder');

  useEffect(() => {
    if (isPending) return;
    // iOS also mounts the app when it launches it for a background task or a finished download.
    const isInBackground = AppState.currentState === 'background';
    void (isInBackground ? alarmSync.rescheduleInBackground() : alarmSync.rescheduleAlarms());
  }, [alarmSync, isPending, settings, today, language, morningReminder, eveningReminder]);

  useEffect(() => subscribeToForeground(() => void alarmSync.rescheduleAlarms()), [alarmSync]);
}

function useAlarmEvents({ alarmSync, player, playAdhan }: Adhan): void {
  const { scheduler, adhanVoices } = useServices();

  useEffect(
    () =>
      scheduler.subscribeToDelivery(({ kind, sound, title, playsWhenSilent }) => {
        // This also cancels the iOS segments that would follow the alarm.
        void alarmSync.rescheduleAlarms();
        if (kind !== 'prayer' || sound.type !== 'adhan') return;
        const voice = adhanVoices.find(({ id }) => id === sound.voiceId);
        if (voice) playAdhan({ voice, alarmTitle: title, playsWhenSilent });
      }),
    [scheduler, adhanVoices, alarmSync, playAdhan],
  );

  useEffect(() => scheduler.subscribeToOpening(({ url }) => router.navigate(url)), [scheduler]);

  // Outside the app there is no Stop control, so locking the phone or leaving the app ends the adhan.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') player.stopAdhan();
    });
    return () => subscription.remove();
  }, [player]);
}

/** Keeps the adhan and recitation from sounding together. */
function useRecitationExclusion({ alarmSync: { adhanTimes }, player }: Adhan): void {
  const recitationPlayer = usePlayer();
  useEffect(
    () => adhanTimes.subscribe(() => recitationPlayer.setAdhanTimes(adhanTimes.getState())),
    [adhanTimes, recitationPlayer],
  );
  useEffect(
    () =>
      recitationPlayer.store.subscribe(() => {
        if (recitationPlayer.store.getState().status !== 'paused') player.stopAdhan();
      }),
    [player, recitationPlayer],
  );
}

export function AdhanProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const pausePlayback = usePausePlayback();
  const { showToast } = useFeedback();
  const { t } = useLocale();
  const [alarmSync] = useState(() => new AlarmSync(services, getTranslate));
  const [player] = useState(() => new AdhanPlayer(services.adhanAudio, pausePlayback));
  const playAdhan = useCallback(
    (playback: AdhanPlayback) => {
      player.playAdhan(playback).catch(() => showToast({ message: t('adhan.playbackFailed') }));
    },
    [player, showToast, t],
  );
  const adhan = useMemo(() => ({ alarmSync, player, playAdhan }), [alarmSync, player, playAdhan]);

  useRecitationExclusion(adhan);
  useRescheduling(alarmSync);
  useAlarmEvents(adhan);

  return <AdhanContext value={adhan}>{children}</AdhanContext>;
}

export function useIsAdhanPlaying(): boolean {
  return useStore(useAdhan().player.playback, (playback) => playback !== null);
}
