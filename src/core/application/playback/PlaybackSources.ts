import type { Recording, ReciterIdentity } from '../../domain/media/catalogue';
import { getRecordingDownloadId } from '../../domain/media/download';
import type { Track } from '../../domain/playback/playerState';
import { SURAH_COUNT } from '../../domain/quran/constants';
import type { CatalogueClient } from '../media/CatalogueClient';
import type { DownloadManager } from '../media/DownloadManager';
import type { DownloadRecords } from '../media/DownloadRecords';
import { MediaError } from '../media/MediaError';
import type { NetworkMonitor } from '../ports/core';

export interface PlaybackSource {
  uri: string;
  recording: Recording;
  /** Null for a stream. */
  downloadId: string | null;
}

interface PlaybackSourcesOptions {
  catalogue: CatalogueClient;
  manager: DownloadManager;
  records: DownloadRecords;
  network: NetworkMonitor;
  confirmCellularStream(track: Track, sizeBytes: number): Promise<boolean>;
}

/** Decides where a track plays from: its download if there is one, otherwise a stream. */
export class PlaybackSources {
  /** The user's consent lasts until the player is closed, so that the following surahs need no tap. */
  allowsCellular = false;

  constructor(private readonly options: PlaybackSourcesOptions) {}

  /** Returns null when the user declines to stream over cellular. */
  async resolveSource(track: Track): Promise<PlaybackSource | null> {
    const { catalogue, network, confirmCellularStream } = this.options;
    const downloadedSource = await this.findDownloadedSource(track);
    if (downloadedSource) return downloadedSource;

    const connectionType = await network.getConnectionType();
    if (connectionType === 'offline') throw new MediaError('offline');
    const recordings = await catalogue.loadRecordings(track.reciter.id);
    const recording = recordings.find(({ surah }) => surah === track.surah);
    if (!recording) throw new MediaError('missing');

    if (connectionType === 'cellular' && !this.allowsCellular) {
      this.allowsCellular = await confirmCellularStream(track, recording.sizeBytes);
      if (!this.allowsCellular) return null;
    }
    return { uri: catalogue.getFileUrl(recording), recording, downloadId: null };
  }

  /** Skips the surahs that the reciter has not recorded. Returns null after the last one. */
  async findNextTrack({ reciter, surah }: Track): Promise<Track | null> {
    if (surah === SURAH_COUNT) return null;
    const adjacentTrack = { reciter, surah: surah + 1 };
    if (this.isDownloaded(adjacentTrack)) return adjacentTrack;

    const recordings = await this.options.catalogue.loadRecordings(reciter.id).catch(() => null);
    if (!recordings) return adjacentTrack;
    const laterSurahs = recordings.map((recording) => recording.surah).filter((other) => other > surah);
    return laterSurahs.length > 0 ? { reciter, surah: Math.min(...laterSurahs) } : null;
  }

  /** Returns `preferred`, unless it is undefined or only another reciter can play `surah` offline. */
  async chooseReciter(surah: number, preferred: ReciterIdentity | undefined): Promise<ReciterIdentity> {
    const { catalogue, manager, network } = this.options;
    await manager.load();
    const isOffline = (await network.getConnectionType()) === 'offline';
    if (preferred && (!isOffline || this.isDownloaded({ reciter: preferred, surah }))) return preferred;

    for (const { target, state } of manager.downloads.getState().values()) {
      if (state === 'done' && target.kind === 'recording' && target.surah === surah) return target.reciter;
    }
    if (isOffline) throw new MediaError('offline');
    const { reciters } = await catalogue.loadCatalogue();
    const reciter = reciters.find(({ surahCount }) => surahCount === SURAH_COUNT) ?? reciters.at(0);
    if (!reciter) throw new MediaError('missing');
    return reciter;
  }

  private isDownloaded({ reciter, surah }: Track): boolean {
    return this.options.manager.getDownload(getRecordingDownloadId(reciter.id, surah))?.state === 'done';
  }

  private async findDownloadedSource({ reciter, surah }: Track): Promise<PlaybackSource | null> {
    const { manager, records } = this.options;
    await manager.load();
    const download = manager.getDownload(getRecordingDownloadId(reciter.id, surah));
    if (download?.state !== 'done') return null;
    const recording = await records.findRecording(download.id);
    return recording && { uri: manager.getUri(download), recording, downloadId: download.id };
  }
}
