import { type DeviceRequest, HAPTIC_KINDS, type SensorName } from '@twosharp/protocol/devices';
import { applyViewPatch } from '@twosharp/protocol/view-tree';
import { Platform } from 'react-native';

import { type Permission, permissionTexts } from '@/features/permissions/permissions';
import { getPermissionsStore } from '@/features/permissions/permissions-store';
import { getProgramViewStore } from '@/features/program-view/program-view-store';
import { getErrorMessage } from '@/features/projects/error-message';
import { type ConsoleAction, getConsoleStore } from '@/features/run/console/console-store';
import { getRunStore } from '@/features/run/run-store';
import type { Services } from '@/services/services';

import { DeviceError } from './device-error';
import { getPictureStore } from './picture-store';
import { SensorStreams } from './sensor-streams';

const MIN_HAPTIC_INTERVAL_MS = 50;
const HEALTH_ACCESS_LOCATION =
  Platform.OS === 'ios' ? 'the Health app, under Sharing' : 'the system settings';

type RequestOf<Method extends DeviceRequest['method']> = Extract<DeviceRequest, { method: Method }>;

/** Serves the device requests of one run. After `end`, it starts nothing and writes nothing to the console. */
export class DeviceSession {
  readonly sensorStreams: SensorStreams;
  hasEnded = false;
  pendingCallCount = 0;

  /** The sensors that the program wants, including those that still wait for permission. */
  private readonly requestedSensors = new Set<SensorName>();
  private readonly shownNotices = new Set<string>();
  private lastHapticTime = -Infinity;

  constructor(
    private readonly services: Services,
    readonly projectId: string,
  ) {
    this.sensorStreams = new SensorStreams(services);
  }

  end(): void {
    this.hasEnded = true;
    this.sensorStreams.stopAll();
  }

  /** Resolves to the value of the reply, if it has one. */
  async handleRequest(request: DeviceRequest): Promise<string | void> {
    switch (request.method) {
      case 'startSensor':
        return this.startSensor(request);
      case 'stopSensor':
        this.requestedSensors.delete(request.sensor);
        return this.sensorStreams.stop(request.sensor);
      case 'readHealth':
        return this.readHealth(request);
      case 'shareText':
        return this.share('some text', () => this.services.shareText(request.text));
      case 'shareImage': {
        const tree = applyViewPatch(null, JSON.stringify(request.picture ?? null));
        const { createPictureFile } = getPictureStore(this.services).getState();
        return this.share('a picture', () => createPictureFile(tree).then(this.services.shareFile));
      }
      case 'playHaptic':
        if (Date.now() - this.lastHapticTime < MIN_HAPTIC_INTERVAL_MS) return;
        this.lastHapticTime = Date.now();
        return this.services.playHaptic(HAPTIC_KINDS[request.feedback]);
    }
  }

  private async startSensor({ sensor, intervalMs }: RequestOf<'startSensor'>): Promise<void> {
    this.requestedSensors.add(sensor);
    if (!(await this.services.sensors.isAvailable(sensor)))
      throw new DeviceError(
        'unavailable',
        `This device has no ${sensor === 'motion' ? 'motion sensor' : sensor}.`,
      );
    await this.requirePermission('motion');
    if (this.requestedSensors.has(sensor)) this.sensorStreams.start(sensor, intervalMs);
  }

  private async readHealth({ metric, startMs, endMs }: RequestOf<'readHealth'>): Promise<string> {
    const { health } = this.services;
    const openSettings = { label: 'Open Settings', onPress: () => health.openSettings() };
    if (!(await health.isAvailable()))
      throw new DeviceError(
        'unavailable',
        'This device has no health data. It needs Apple Health or Health Connect.',
      );
    await this.requirePermission('health');
    if (!(await health.requestAccess(metric))) {
      this.showNotice(
        'Permission denied: Twosharp may not read health data. Allow it in the system settings.',
        openSettings,
      );
      throw new DeviceError('denied', 'Twosharp is not allowed to read your health data.');
    }

    const range = { start: new Date(startMs), end: new Date(endMs) };
    const values =
      metric === 'heartRate'
        ? (await health.readHeartRate(range)).flatMap(({ timeMs, beatsPerMinute }) => [
            timeMs,
            beatsPerMinute,
          ])
        : [await health.readTotal(metric, range)];
    this.assertRunning();
    getRunStore(this.services).getState().markHealthDataRead();
    if (!values.some((value) => value > 0))
      this.showNotice(
        `No health data was found. There may be none, or access may be off in ${HEALTH_ACCESS_LOCATION}.`,
        openSettings,
      );
    return values.join(' ');
  }

  /** Opens the share sheet if a tap asked for it, and otherwise offers a button in the console. */
  private async share(subject: string, openSheet: () => Promise<void>): Promise<void> {
    const wasRequestedByTap = getProgramViewStore(this.services).getState().consumeUserActivation();
    await this.requirePermission('sharing');
    if (wasRequestedByTap) return openSheet();
    const { appendNotice } = getConsoleStore(this.services).getState();
    const onPress = () =>
      void openSheet().catch((error) => appendNotice(`Couldn’t share. ${getErrorMessage(error)}`));
    appendNotice(`The program has ${subject} to share.`, { label: 'Share', onPress });
  }

  private async requirePermission(permission: Permission): Promise<void> {
    const { requestPermission, setSheetProject } = getPermissionsStore(this.services).getState();
    this.assertRunning();
    const isAllowed = await requestPermission(this.projectId, permission);
    this.assertRunning();
    if (isAllowed) return;
    const { name, action } = permissionTexts[permission];
    this.showNotice(`Permission denied: this program may not ${action}. Turn on “${name}” in Settings.`, {
      label: 'Open Settings',
      onPress: () => setSheetProject(this.projectId),
    });
    throw new DeviceError('denied', `This program is not allowed to ${action}.`);
  }

  private assertRunning(): void {
    if (this.hasEnded) throw new DeviceError('failed', 'The run has ended.');
  }

  private showNotice(text: string, action: ConsoleAction): void {
    if (this.hasEnded || this.shownNotices.has(text)) return;
    this.shownNotices.add(text);
    getConsoleStore(this.services).getState().appendNotice(text, action);
  }
}
