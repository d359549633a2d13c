export type DeviceServices = object;
