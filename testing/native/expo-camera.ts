import { createPermissionHook, type PermissionResponse } from 'expo';
import { Component } from 'react';

import { photoSources, temporaryCopy } from '../photoSources';
import { geotagged } from '../sampleImages';

async function getMethod() {
  const status = photoSources.permission;
  return {
    status,
    granted: status === 'granted',
    canAskAgain: status !== 'denied',
    expires: 'never',
  } as PermissionResponse;
}

function requestMethod() {
  if (photoSources.permission === 'undetermined') photoSources.permission = photoSources.answer;
  return getMethod();
}

export const useCameraPermissions = createPermissionHook({ getMethod, requestMethod });

export class CameraView extends Component<{ onCameraReady: () => void }> {
  componentDidMount() {
    this.props.onCameraReady();
  }
  takePictureAsync = async () => ({ uri: temporaryCopy('Camera', await geotagged()) });
  render = () => null;
}
