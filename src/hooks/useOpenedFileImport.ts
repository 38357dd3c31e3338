import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { decodeFileUri } from '../utils/openFileLink';

/** Starts importing the file in the link, and leaves for Routes, which shows the progress. */
export function useOpenedFileImport(): void {
  const { routeImport } = useServices();
  const router = useRouter();
  const { hexUri } = useLocalSearchParams<{ hexUri?: string }>();

  useEffect(() => {
    const uri = decodeFileUri(hexUri);
    if (uri) void routeImport.importUri(uri);
    router.dismissTo('/routes');
  }, [hexUri, routeImport, router]);
}
