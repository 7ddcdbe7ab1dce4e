import { DeviceEventEmitter } from 'react-native';
import { folders } from '../phone';
import * as files from './blobUtilFiles';
import { cancelRequest, fetchBlob } from './blobUtilRequests';

// Stands in for the file through which blob-util's JavaScript reaches its native module.

const nativeModule = {
  ...files,
  fetchBlob,
  cancelRequest,
  fetchBlobForm() {},
  getConstants: () => folders,
};

export const getNativeModule = (): object => nativeModule;
export const requireNativeModule = getNativeModule;
export const getEventEmitter = (): object => DeviceEventEmitter;
