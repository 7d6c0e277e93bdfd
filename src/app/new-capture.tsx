import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { CaptureSheet } from '../components/captures/CaptureSheet';
import { useStores } from '../hooks/appContext';

export default function NewCaptureRoute(): ReactElement {
  const [{ content }] = useState(useStores().captureSheet.getState);
  return content ? <CaptureSheet content={content} /> : <Redirect href="/" />;
}
