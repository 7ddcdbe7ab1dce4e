import { Platform } from 'react-native';
import type * as DeviceInfo from 'react-native-device-info';
import { phone } from '../phone';

export const getFreeDiskStorage: typeof DeviceInfo.getFreeDiskStorage = async () =>
  phone.freeBytes ?? (Platform.OS === 'ios' ? 0 : -1);

export const getBundleId: typeof DeviceInfo.getBundleId = () => 'com.example.fieldcapture';
