import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';

import { IMAGE_SIZE } from '../../models/image-export/image-size';
import { useServices } from '../useServices';

export interface ImageCapture {
  /** The image of the current content, to save or share. Undefined until it is captured. */
  uri: string | undefined;
  /** The latest image, which stays visible while changed content is being captured. */
  previewUri: string | undefined;
  isError: boolean;
  retryCapture: () => void;
}

/** Captures the `ImageCanvas` of `canvasRef` on mount and whenever `contentKey` changes. */
export function useImageCapture(contentKey: string) {
  const { viewCapture } = useServices();
  const canvasRef = useRef<View>(null);
  const [previewUri, setPreviewUri] = useState<string>();
  const {
    mutate,
    data,
    variables: capturedKey,
    isError,
  } = useMutation<string, Error, string>({
    mutationFn: () => viewCapture.captureView(canvasRef, IMAGE_SIZE),
    meta: { handlesError: true },
  });
  useEffect(() => mutate(contentKey), [mutate, contentKey]);

  const uri = capturedKey === contentKey ? data : undefined;
  if (uri !== undefined && uri !== previewUri) setPreviewUri(uri);

  const capture: ImageCapture = {
    uri,
    previewUri,
    isError,
    retryCapture: () => mutate(contentKey),
  };
  return { canvasRef, capture };
}
