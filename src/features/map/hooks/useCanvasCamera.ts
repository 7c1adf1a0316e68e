import { useState } from 'react';

import type { MapCamera, MapRendererProps } from '@/shared/services';

const CAMERA_DURATION_MS = 700;
export const TERRAIN_PITCH = 60;

/** `tilted` is the flat renderer standing in for a 3D view that is unavailable. */
export type MapMode = 'flat' | 'terrain' | 'tilted';

interface CanvasCamera {
  /** Where the camera last came to rest. */
  camera: MapCamera;
  cameraTarget: MapRendererProps['cameraTarget'];
  setCamera: (camera: MapCamera) => void;
  moveCamera: (changes: Partial<MapCamera>, durationMs?: number, easing?: 'linear') => void;
}

/** Holds the camera outside the renderer, so that it carries over when `mode` changes. */
export function useCanvasCamera(createInitialCamera: () => MapCamera, mode: MapMode): CanvasCamera {
  const pitch = mode === 'flat' ? 0 : TERRAIN_PITCH;
  const [camera, setCamera] = useState(() => ({ ...createInitialCamera(), pitch }));
  const [cameraTarget, setCameraTarget] = useState<MapRendererProps['cameraTarget']>({
    sequence: 0,
    camera,
    durationMs: 0,
  });
  const moveCamera = (
    changes: Partial<MapCamera>,
    durationMs = CAMERA_DURATION_MS,
    easing?: 'linear',
  ): void =>
    setCameraTarget(({ sequence }) => ({
      sequence: sequence + 1,
      camera: { ...camera, ...changes },
      durationMs,
      easing,
    }));

  const [previousMode, setPreviousMode] = useState(mode);
  if (mode !== previousMode) {
    const changes = { pitch, bearing: mode === 'flat' ? 0 : camera.bearing };
    setPreviousMode(mode);
    setCamera({ ...camera, ...changes });
    moveCamera(changes, 0);
  }
  return { camera, cameraTarget, setCamera, moveCamera };
}
