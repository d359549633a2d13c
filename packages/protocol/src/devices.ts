import { z } from 'zod';

/** Carries `Twosharp.Devices` requests. A reply has the form `status value`. */
export const DEVICES_CHANNEL = 'devices';

/** Followed by a sensor's name: carries its readings, and the program's acknowledgement of each. */
export const SENSOR_CHANNEL_PREFIX = 'sensor.';

const sensorSchema = z.enum(['accelerometer', 'gyroscope', 'magnetometer', 'motion']);
export type SensorName = z.infer<typeof sensorSchema>;

const healthMetricSchema = z.enum(['steps', 'distance', 'heartRate']);
export type HealthMetric = z.infer<typeof healthMetricSchema>;

/** The members of `HapticFeedback`, in order. */
export const HAPTIC_KINDS = ['selection', 'light', 'medium', 'heavy', 'success', 'warning', 'error'] as const;
export type HapticKind = (typeof HAPTIC_KINDS)[number];

/** Unix milliseconds within the range of `System.DateTime`, give or take a time zone. */
const timeSchema = z.number().min(-6.3e13).max(2.6e14);

export const deviceRequestSchema = z.discriminatedUnion('method', [
  z.object({ method: z.literal('startSensor'), sensor: sensorSchema, intervalMs: z.number() }),
  z.object({ method: z.literal('stopSensor'), sensor: sensorSchema }),
  z.object({
    method: z.literal('readHealth'),
    metric: healthMetricSchema,
    startMs: timeSchema,
    endMs: timeSchema,
  }),
  z.object({ method: z.literal('shareText'), text: z.string().min(1).max(100_000) }),
  /** `picture` is a view patch with an image or a canvas. */
  z.object({ method: z.literal('shareImage'), picture: z.unknown() }),
  z.object({ method: z.literal('playHaptic'), feedback: z.literal([0, 1, 2, 3, 4, 5, 6]) }),
]);
export type DeviceRequest = z.infer<typeof deviceRequestSchema>;

/** `denied` throws `PermissionException`, `unavailable` `NotSupportedException`, and `failed` `InvalidOperationException`. */
export type DeviceReplyStatus = 'ok' | 'denied' | 'unavailable' | 'failed';
