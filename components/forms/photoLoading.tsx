import { noop } from 'es-toolkit';
import { createContext, use, useEffect, useReducer, useState, type PropsWithChildren } from 'react';

import { useLatestCallback } from '@/hooks/useLatestCallback';

type PhotoLoadStatus = 'loading' | 'loaded' | 'failed';

interface PhotoLoad {
  loadNumber: number;
  status: PhotoLoadStatus;
}

const NO_PHOTO_LOAD: PhotoLoad = { loadNumber: 0, status: 'loaded' };

const ReportPhotoLoadContext = createContext<(status: PhotoLoadStatus) => void>(noop);
const PhotoLoadContext = createContext(NO_PHOTO_LOAD);
const AwaitedPhotoLoadContext = createContext(NO_PHOTO_LOAD);

function reducePhotoLoad({ loadNumber }: PhotoLoad, status: PhotoLoadStatus): PhotoLoad {
  return { loadNumber: status === 'loading' ? loadNumber + 1 : loadNumber, status };
}

/** Tracks, for one screen, a photo that has been chosen but has not reached the form yet. */
export function PhotoLoadProvider({ children }: PropsWithChildren) {
  const [photoLoad, reportStatus] = useReducer(reducePhotoLoad, NO_PHOTO_LOAD);
  return (
    <ReportPhotoLoadContext value={reportStatus}>
      <PhotoLoadContext value={photoLoad}>{children}</PhotoLoadContext>
    </ReportPhotoLoadContext>
  );
}

/** Report `loaded` in the same tick in which the form receives the photo, so that both render together. */
export function useReportPhotoLoad() {
  return use(ReportPhotoLoadContext);
}

export function useIsPhotoLoading(): boolean {
  return use(PhotoLoadContext).status === 'loading';
}

/** Makes the buttons among `children` wait for the screen's photo. */
export function PhotoLoadBarrier({ children }: PropsWithChildren) {
  return <AwaitedPhotoLoadContext value={use(PhotoLoadContext)}>{children}</AwaitedPhotoLoadContext>;
}

/**
 * Inside a `PhotoLoadBarrier`, defers a press until the form has the photo. If the photo fails, the press is
 * dropped and the form stays open with the field's error.
 */
export function useDeferredPress(onPress: () => unknown) {
  const { loadNumber, status } = use(AwaitedPhotoLoadContext);
  const [awaitedLoadNumber, setAwaitedLoadNumber] = useState<number | null>(null);
  const awaitedStatus = awaitedLoadNumber === loadNumber ? status : null;
  const runPress = useLatestCallback(onPress);
  useEffect(() => {
    if (awaitedStatus === 'loaded') void runPress();
  }, [awaitedStatus, runPress]);
  return {
    isDeferred: awaitedStatus === 'loading',
    handlePress: () => (status === 'loading' ? setAwaitedLoadNumber(loadNumber) : void onPress()),
  };
}
