import { DeviceEventEmitter } from 'react-native';
import { getPowerState, type PowerState } from 'react-native-device-info';
import type { Battery } from 'src/services/system';
import type { Watch } from 'src/services/watch';

export const onBattery: Watch<Battery> = listener => {
  const report = ({ batteryState, batteryLevel = 0 }: Partial<PowerState>) =>
    listener({
      pluggedIn: batteryState === 'charging' || batteryState === 'full',
      percent: Math.round(batteryLevel * 100),
    });
  const read = () => getPowerState().then(report);

  const subscriptions = [
    DeviceEventEmitter.addListener('RNDeviceInfo_powerStateDidChange', read),
    DeviceEventEmitter.addListener('RNDeviceInfo_batteryLevelDidChange', read),
  ];
  read();
  return () => subscriptions.forEach(subscription => subscription.remove());
};
