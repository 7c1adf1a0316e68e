import { Mutex } from 'async-mutex';

import type { ActivityText } from '@/features/activities';
import type { SqlExecutor } from '@/shared/database';
import { getPreferencesStore, loadPreferences } from '@/shared/preferences/preferencesStore';
import { type LocationFix, scopeToServices, type Services } from '@/shared/services';
import { getPosition, type PlannedRoute, type TrackSegment } from '@/shared/track';

import { ClockOffsetDetector, MAX_CLOCK_SKEW_MS } from './clockOffset.service';
import { describeDeviation } from './deviation.service';
import { FixLog } from './fixLog.service';
import { prepareRoute } from './followedRoute.service';
import {
  advanceGuidance,
  type Guidance,
  INITIAL_GUIDANCE,
  suspendGuidance,
} from './guidance.service';
import {
  deleteRecording,
  readFixPage,
  readRecording,
  type StoredRecording,
  writeRecording,
} from './recording.repository';
import {
  closeInterval,
  convertToRecordingTime,
  createRecording,
  findLastEventMs,
  isRecording,
  MAX_FIX_GAP_MS,
  openInterval,
  postponeInterruption,
  validateFix,
} from './recordingRules.service';
import { listSegments } from './trackFilter.service';
import { WriteBuffer } from './writeBuffer.service';
import { getRecordingStore, IDLE_STATE, type RecordingState } from '../store/recordingStore';
import type { RecordedFix, Recording } from '../types';

/**
 * The state machine of the hike in progress, shared by the screens and the background task.
 * Operations run one at a time. A change whose write fails stays in memory and is written again
 * with the next one, so a full disk stops neither the track nor the off-route alerts.
 */
class Recorder {
  private readonly mutex = new Mutex();
  private readonly clockOffsetDetector = new ClockOffsetDetector();
  private isLoaded = false;
  private hasCheckedForInterruption = false;
  private fixLog = new FixLog();
  private writeBuffer = new WriteBuffer();

  constructor(private readonly services: Services) {}

  /** Reconciles the stored recording with the location task. Call it when the app launches. */
  restoreRecording(): Promise<void> {
    return this.runOperation(async () => {
      const { backgroundLocation } = this.services;
      this.checkForInterruption((await backgroundLocation.isRunning()) ? this.nowMs : Infinity);
      if (!isRecording(this.state.recording)) await backgroundLocation.stopUpdates();
    });
  }

  /** Rejects, leaving no recording, if the recording cannot be stored or location cannot start. */
  startRecording(route: PlannedRoute | null): Promise<void> {
    return this.runOperation(async () => {
      if (this.state.recording) return;
      const { backgroundLocation, database } = this.services;
      const followedRoute = route && prepareRoute(route);
      const recording = createRecording(route, Date.now());
      await backgroundLocation.startUpdates();
      try {
        await database.runTransaction((transaction) =>
          writeRecording(transaction, { recording, route }),
        );
      } catch (error) {
        await backgroundLocation.stopUpdates();
        throw error;
      }
      this.hasCheckedForInterruption = true;
      this.setState({ recording, route: followedRoute });
    });
  }

  pauseRecording(): Promise<void> {
    return this.updateRecording(async (recording) => {
      const endMs = Math.max(this.nowMs, this.fixLog.getLastTimestampMs());
      this.applyChanges({
        recording: { ...closeInterval(recording, endMs), interruptedAtMs: null },
      });
      this.updateGuidance(suspendGuidance(this.state.guidance));
      await this.services.backgroundLocation.stopUpdates();
    });
  }

  resumeRecording(): Promise<void> {
    return this.updateRecording(async (pausedRecording) => {
      await this.services.backgroundLocation.startUpdates();
      const recording = this.resetClockRollback(pausedRecording, Date.now());
      const startMs = convertToRecordingTime(recording, Date.now());
      this.applyChanges({
        recording: { ...openInterval(recording, startMs), interruptedAtMs: null },
      });
    });
  }

  /** Changes the route that the recording follows; null stops following. */
  setRoute(route: PlannedRoute | null): Promise<void> {
    return this.updateRecording(async (recording) => {
      this.setState({ route: route && prepareRoute(route) });
      this.writeBuffer.addChanges({ route });
      this.applyChanges({
        recording: { ...recording, followTrailId: route?.trailId ?? recording.followTrailId },
      });
      this.updateGuidance(INITIAL_GUIDANCE);
    });
  }

  dismissInterruption(): Promise<void> {
    return this.updateRecording(async (recording) =>
      this.applyChanges({ recording: { ...recording, interruptedAtMs: null } }),
    );
  }

  setAlertsMuted(isMuted: boolean): Promise<void> {
    return this.updateRecording(async () =>
      this.updateGuidance({ ...this.state.guidance, isMuted }),
    );
  }

  setActivityDraft(activityDraft: ActivityText): Promise<void> {
    return this.updateRecording(async (recording) =>
      this.applyChanges({ recording: { ...recording, activityDraft } }),
    );
  }

  /** Handles a batch from the location task. Batches may arrive late, twice or out of order. */
  addFixes(deliveredBatch: LocationFix[]): Promise<void> {
    const deliveredAtMs = Date.now();
    return this.runOperation(async () => {
      const batch = this.convertTimestamps(deliveredBatch, deliveredAtMs);
      this.adjustIntervals(batch);
      this.recordFixes(batch);
      if (!isRecording(this.state.recording)) await this.services.backgroundLocation.stopUpdates();
    });
  }

  /** Calls `saveTrack` and deletes the recording in one transaction. On failure it is kept. */
  async finishRecording<Result>(
    saveTrack: (
      transaction: SqlExecutor,
      recording: Recording,
      segments: TrackSegment[],
    ) => Promise<Result>,
  ): Promise<Result> {
    // A task that fails to stop must not block the save; `addFixes` stops it with the next batch.
    await this.pauseRecording().catch(() => undefined);
    return this.runOperation(async () => {
      const { recording, track } = this.state;
      if (!recording) throw new Error('finishRecording requires a recording in progress');
      const result = await this.services.database.runTransaction(async (transaction) => {
        await deleteRecording(transaction);
        return saveTrack(transaction, recording, listSegments(track.lastNode));
      });
      this.fixLog = new FixLog();
      this.writeBuffer = new WriteBuffer();
      this.setState(IDLE_STATE);
      return result;
    });
  }

  discardRecording(): Promise<void> {
    return this.finishRecording(async () => undefined);
  }

  private get state(): RecordingState {
    return getRecordingStore(this.services).getState();
  }

  private get nowMs(): number {
    return convertToRecordingTime(this.state.recording, Date.now());
  }

  private setState(changes: Partial<RecordingState>): void {
    getRecordingStore(this.services).setState(changes);
  }

  private applyChanges(changes: Partial<Omit<StoredRecording, 'route'>>): void {
    this.writeBuffer.addChanges(changes);
    this.setState(changes);
  }

  private runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      if (!this.isLoaded) await this.loadRecording();
      this.compensateClockRollback();
      try {
        return await operation();
      } finally {
        await this.flushWriteBuffer();
      }
    });
  }

  private updateRecording(operation: (recording: Recording) => Promise<void>): Promise<void> {
    return this.runOperation(async () => {
      if (this.state.recording) await operation(this.state.recording);
    });
  }

  private async loadRecording(): Promise<void> {
    const { database } = this.services;
    const { recording, route, guidance } = await readRecording(database);
    // A headless launch skips the app's startup, and alerts use the units setting.
    if (route) await loadPreferences(this.services);
    let page: RecordedFix[];
    do {
      page = await readFixPage(database, this.fixLog.getLastTimestampMs());
      this.fixLog.addFixes(page);
    } while (page.length > 0);
    this.setState({
      recording,
      route: route && prepareRoute(route),
      guidance,
      track: this.fixLog.track,
    });
    this.isLoaded = true;
  }

  /** Keeps new fixes after the stored ones when the phone's clock is set back. */
  private compensateClockRollback(): void {
    const { recording } = this.state;
    if (!recording) return;
    const lagMs = findLastEventMs(recording, this.fixLog.getLastTimestampMs()) - Date.now();
    if (lagMs > recording.clockRollbackMs + MAX_CLOCK_SKEW_MS)
      this.applyChanges({ recording: { ...recording, clockRollbackMs: lagMs } });
  }

  /** Returns `recording` on the phone's time, if its next event at `phoneTimeMs` stays in order. */
  private resetClockRollback(recording: Recording, phoneTimeMs: number): Recording {
    const lastEventMs = findLastEventMs(recording, this.fixLog.getLastTimestampMs());
    return phoneTimeMs > lastEventMs ? { ...recording, clockRollbackMs: 0 } : recording;
  }

  /** Returns `batch` with its timestamps in the recording's time. */
  private convertTimestamps(batch: LocationFix[], deliveredAtMs: number): LocationFix[] {
    const { recording } = this.state;
    if (!recording) return batch;
    const clockOffsetMs = this.clockOffsetDetector.detectOffsetMs(
      batch,
      deliveredAtMs,
      recording.clockOffsetMs,
    );
    const earliestMs = batch.reduce(
      (minMs, { timestampMs }) => Math.min(minMs, timestampMs - clockOffsetMs),
      deliveredAtMs,
    );
    const { clockRollbackMs } = this.resetClockRollback(recording, earliestMs);
    if (clockOffsetMs !== recording.clockOffsetMs || clockRollbackMs !== recording.clockRollbackMs)
      this.applyChanges({ recording: { ...recording, clockOffsetMs, clockRollbackMs } });
    return batch.map((fix) => ({
      ...fix,
      timestampMs: fix.timestampMs - clockOffsetMs + clockRollbackMs,
    }));
  }

  /** Makes the intervals cover `batch` where an interruption would otherwise exclude it. */
  private adjustIntervals(batch: LocationFix[]): void {
    const restartMs = batch
      .filter(({ timestampMs }) => timestampMs > this.fixLog.getLastTimestampMs())
      .reduce((minMs, { timestampMs }) => Math.min(minMs, timestampMs), this.nowMs);
    const interruptedRecording = this.checkForInterruption(restartMs);
    // When the system restarts the task by itself, recording continues after the gap.
    if (interruptedRecording)
      this.applyChanges({ recording: openInterval(interruptedRecording, restartMs) });
    else if (this.state.recording?.interruptedAtMs)
      this.applyChanges({ recording: postponeInterruption(this.state.recording, batch) });
  }

  private recordFixes(batch: LocationFix[]): void {
    const { recording, route, guidance } = this.state;
    if (!recording) return;
    const fixes = batch.flatMap((fix) => validateFix(fix, recording, this.nowMs) ?? []);
    this.writeBuffer.addFixes(fixes);
    const positions = this.fixLog.addFixes(fixes).map(getPosition);
    this.setState({ track: this.fixLog.track });
    if (route && isRecording(recording))
      this.updateGuidance(
        positions.reduce(
          (previous, position) => advanceGuidance(previous, route.index, position),
          guidance,
        ),
      );
  }

  /**
   * Once per process: pauses and returns the recording if its fixes ended long before `activeMs`,
   * the time from which the location task is known to be active.
   */
  private checkForInterruption(activeMs: number): Recording | null {
    const { recording } = this.state;
    const interval = recording?.intervals.at(-1);
    if (this.hasCheckedForInterruption) return null;
    this.hasCheckedForInterruption = true;
    if (!recording || interval?.endMs !== null) return null;
    const interruptedAtMs = Math.max(interval.startMs, this.fixLog.getLastTimestampMs());
    if (activeMs - interruptedAtMs <= MAX_FIX_GAP_MS) return null;
    this.applyChanges({
      recording: { ...closeInterval(recording, interruptedAtMs), interruptedAtMs },
      guidance: suspendGuidance(this.state.guidance),
    });
    return this.state.recording;
  }

  /** Does not wait for the alert, so that a slow notification service cannot hold up the fixes. */
  private updateGuidance(guidance: Guidance): void {
    const previousAlertDistanceM = this.state.guidance.alertDistanceM;
    this.applyChanges({ guidance });
    if (guidance.alertDistanceM === previousAlertDistanceM) return;
    const { routeAlerts } = this.services;
    const { unitSystem } = getPreferencesStore(this.services).getState();
    const request =
      guidance.isOffRoute && guidance.deviation
        ? routeAlerts.showAlert({
            title: 'Off route',
            body: describeDeviation(guidance.deviation, unitSystem),
          })
        : routeAlerts.dismissAlert();
    request.catch((error: unknown) => console.warn('Off-route alert failed', error));
  }

  private async flushWriteBuffer(): Promise<void> {
    const hasWriteFailed = await this.writeBuffer.flushTo(this.services.database).then(
      () => false,
      () => true,
    );
    this.setState({ hasWriteFailed });
  }
}

export const getRecorder = scopeToServices((services) => new Recorder(services));
