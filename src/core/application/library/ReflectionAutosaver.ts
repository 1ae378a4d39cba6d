import { countCharacters, isWithinReflectionLimit, type Reflection } from '../../domain/library/reflection';
import type { Clock } from '../ports/core';
import { Store } from '../Store';

interface ReflectionWriter {
  saveReflection(reflection: Reflection): Promise<void>;
  deleteReflection(id: string): Promise<unknown>;
}

export interface AutosaveState {
  reflection: Reflection;
  /** True from an edit until that text is stored. */
  hasUnsavedEdit: boolean;
  hasSaveFailed: boolean;
  /** The length that the last edit would have produced, if it was refused for exceeding the limit. */
  refusedLength: number | null;
}

/**
 * Writes every edit with no delay, because the system can kill the app without notice. Edits that arrive
 * during a write share the next one. A blank reflection is not stored.
 */
export class ReflectionAutosaver {
  readonly store: Store<AutosaveState>;
  private storedReflection: Reflection;
  private writeTail: Promise<void> = Promise.resolve();

  constructor(
    reflection: Reflection,
    private readonly writer: ReflectionWriter,
    private readonly clock: Pick<Clock, 'getTime'>,
  ) {
    this.storedReflection = reflection;
    this.store = new Store<AutosaveState>({
      reflection,
      hasUnsavedEdit: false,
      hasSaveFailed: false,
      refusedLength: null,
    });
  }

  setBody(body: string): void {
    if (!isWithinReflectionLimit(body)) {
      this.updateState({ refusedLength: countCharacters(body) });
      return;
    }
    const reflection = { ...this.store.getState().reflection, body, updatedAt: this.clock.getTime() };
    this.updateState({ reflection, hasUnsavedEdit: true, refusedLength: null });
    void this.saveChanges();
  }

  /** Resolves once the current text is stored or `hasSaveFailed` is set. It never rejects. */
  saveChanges(): Promise<void> {
    this.writeTail = this.writeTail.then(() => this.writeLatest());
    return this.writeTail;
  }

  /** Resolves once the writes that have been requested so far have finished. */
  waitForWrites(): Promise<void> {
    return this.writeTail;
  }

  private async writeLatest(): Promise<void> {
    const { reflection } = this.store.getState();
    if (reflection === this.storedReflection) return;
    try {
      if (reflection.body.trim() === '') {
        await this.writer.deleteReflection(reflection.id);
      } else {
        await this.writer.saveReflection(reflection);
      }
      this.storedReflection = reflection;
      this.updateState({
        hasUnsavedEdit: reflection !== this.store.getState().reflection,
        hasSaveFailed: false,
      });
    } catch {
      this.updateState({ hasSaveFailed: true });
    }
  }

  private updateState(changes: Partial<AutosaveState>): void {
    this.store.setState({ ...this.store.getState(), ...changes });
  }
}
