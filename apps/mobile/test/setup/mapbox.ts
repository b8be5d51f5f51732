// The library's own stand-in for its native half, with what that leaves out.
import '@rnmapbox/maps/setup-jest';
import { NativeModules } from 'react-native';

Object.assign(NativeModules.RNMBXModule.EventTypes, {
  MapLoadingError: 'MapLoadingError',
  CameraChanged: 'CameraChanged',
});
